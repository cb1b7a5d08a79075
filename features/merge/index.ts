export { MergeScreen } from './MergeScreen';
