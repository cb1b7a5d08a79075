import type { ReactElement } from 'react';

import { ButtonRow, GlyphButton, PushButton, SHARE_ROW } from '@/components/Buttons';
import { requestDocuments } from '@/features/importing';
import { useRoutes } from '@/hooks/useRoutes';

const importFromDevice = (): void => void requestDocuments({ many: true, from: 'device' });
const importFromFolder = (): void => void requestDocuments({ many: true, from: 'folder' });

/** The ways to add a file: stacked in the empty state, and a bar beneath the list. */
export function AddButtons({ stacked }: { stacked?: boolean }): ReactElement {
  const navigation = useRoutes();
  const writeTextPage = (): void => navigation.navigate('TextPage', { forMerge: false });

  if (stacked) {
    return (
      <>
        <PushButton title="Import" look="gradient" glyph="add" onPress={importFromDevice} />
        <PushButton title="New text page" look="tinted" glyph="create-outline" onPress={writeTextPage} />
        <PushButton title="Add folder" look="plain" glyph="folder-open-outline" onPress={importFromFolder} />
      </>
    );
  }
  return (
    <ButtonRow>
      <PushButton title="Import" glyph="add" compact onPress={importFromDevice} style={SHARE_ROW} />
      <PushButton
        title="New text page"
        look="tinted"
        glyph="create-outline"
        compact
        onPress={writeTextPage}
        style={SHARE_ROW}
      />
      <GlyphButton label="Add folder" glyph="folder-open-outline" tone="primary" tinted onPress={importFromFolder} />
    </ButtonRow>
  );
}
