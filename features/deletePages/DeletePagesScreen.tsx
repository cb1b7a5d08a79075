import { useState, type ReactElement } from 'react';

import { PushButton } from '@/components/Buttons';
import { ToolFrame, UnlockedOutputNotice } from '@/components/jobs/ToolFrame';
import { Notice } from '@/components/Notice';
import { askToProceed } from '@/components/overlay';
import { PageGrid } from '@/components/PageGrid';
import { counted } from '@/components/phrases';
import { PagedSource, type OpenedSource } from '@/features/importing';
import type { RouteProps } from '@/hooks/useRoutes';
import { useSelection } from '@/hooks/useSelection';
import { startDeletePages, useSettings } from '@/services';

import { deletionDetail } from './deletionDetail';

function DeletePagesForm({ source }: { source: OpenedSource }): ReactElement {
  const { document, input, pageCount, shell, card, earlier } = source;
  const keepOriginal = useSettings((settings) => settings.keepOriginals);
  const selection = useSelection(earlier.pages);
  const [refused, setRefused] = useState<ReadonlySet<number>>();
  const pages = [...selection.chosen];
  const action = pages.length === 0 ? 'Delete pages' : `Delete ${counted(pages.length, 'page')}`;

  async function confirmDeletion(): Promise<void> {
    if (pages.length === pageCount) return setRefused(selection.chosen);
    const detail = deletionDetail({ pages, pageCount, keepOriginal, isEncrypted: document.isEncrypted });
    if (await askToProceed({ title: `${action}?`, detail, proceed: 'Delete' })) {
      shell.run.begin(() => startDeletePages(input, pages, keepOriginal));
    }
  }

  const footer = (
    <>
      {refused === selection.chosen ? (
        <Notice tone="error" title="A PDF needs at least one page" detail="Unselect a page to keep it." />
      ) : (
        document.isEncrypted && <UnlockedOutputNotice output="The edited copy" />
      )}
      <PushButton title={action} disabled={pages.length === 0} onPress={confirmDeletion} />
    </>
  );

  return (
    <ToolFrame {...shell} footer={footer}>
      <PageGrid
        path={document.uri}
        password={input.password}
        pageCount={pageCount}
        header={card}
        selection={selection}
      />
    </ToolFrame>
  );
}

export function DeletePagesScreen({ route: { params } }: RouteProps<'DeletePages'>): ReactElement {
  return (
    <PagedSource tool="DeletePages" {...params}>
      {(source) => <DeletePagesForm source={source} />}
    </PagedSource>
  );
}
