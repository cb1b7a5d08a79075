import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useRoutes } from '@/hooks/useRoutes';

import { askToProceed } from './overlay';

/** Asks before Back, the back gesture or leaving the browser's page throws work away. */
export function useDiscardGuard(hasWork: boolean, title: string, detail: string): void {
  const navigation = useRoutes();

  useEffect(() => {
    if (!hasWork || Platform.OS !== 'web') return undefined;
    const askBrowser = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', askBrowser);
    return () => window.removeEventListener('beforeunload', askBrowser);
  }, [hasWork]);

  usePreventRemove(hasWork, async ({ data }) => {
    if (await askToProceed({ title, detail, proceed: 'Discard', decline: 'Keep editing' }))
      navigation.dispatch(data.action);
  });
}
