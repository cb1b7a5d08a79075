export { DeletePagesScreen } from './DeletePagesScreen';
