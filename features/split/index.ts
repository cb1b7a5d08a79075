export { SplitScreen } from './SplitScreen';
