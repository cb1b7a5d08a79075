export { TextPageScreen } from './TextPageScreen';
