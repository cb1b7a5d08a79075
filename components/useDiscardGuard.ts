import { usePreventRemove } from '@react-navigation/native';

import { useRoutes } from '@/hooks/useRoutes';

import { askToProceed } from './overlay';

/** Asks before Back, or the back gesture, throws work away. */
export function useDiscardGuard(hasWork: boolean, title: string, detail: string): void {
  const navigation = useRoutes();
  usePreventRemove(hasWork, async ({ data }) => {
    if (await askToProceed({ title, detail, proceed: 'Discard', decline: 'Keep editing' }))
      navigation.dispatch(data.action);
  });
}
