import { Platform } from 'react-native';

/** Props or styles that react-native-web takes and React Native's types lack. */
export function onlyOnWeb(values: Record<string, unknown>): object {
  return Platform.OS === 'web' ? values : {};
}
