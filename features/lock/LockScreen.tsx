import type { ReactElement } from 'react';

import { SingleSource } from '@/features/importing';
import type { RouteProps } from '@/hooks/useRoutes';

import { LockForm } from './LockForm';
import { UnlockForm } from './UnlockForm';

export function LockScreen({ route: { params } }: RouteProps<'Lock'>): ReactElement {
  return (
    <SingleSource tool="Lock" {...params}>
      {(source) => (source.document.isEncrypted ? <UnlockForm source={source} /> : <LockForm source={source} />)}
    </SingleSource>
  );
}
