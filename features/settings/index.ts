export { SettingsHome } from './SettingsHome';
