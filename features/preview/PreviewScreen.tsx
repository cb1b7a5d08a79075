import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { BlankPage } from '@/components/Blank';
import { GlyphButton } from '@/components/Buttons';
import { offerToShare } from '@/components/documents/actions';
import { DocumentLines } from '@/components/documents/DocumentLines';
import { Frame } from '@/components/Frame';
import { SPACE } from '@/constants/theme';
import { PasswordPrompt } from '@/features/importing';
import { paletteStyles } from '@/hooks/usePalette';
import type { RouteProps } from '@/hooks/useRoutes';
import { useDocumentById, type PdfDocument } from '@/services';

import { PagesView } from './PagesView';

function GuardedPages({ document }: { document: PdfDocument }): ReactElement | null {
  const [password, setPassword] = useState<string>();
  const isFocused = useIsFocused();
  if (document.needsPassword && password === undefined)
    return <PasswordPrompt document={document} onAccepted={setPassword} />;
  // The phones' viewer allows one instance at a time.
  return isFocused ? <PagesView document={document} password={password} /> : null;
}

export function PreviewScreen({ navigation, route }: RouteProps<'Preview'>): ReactElement {
  const styles = useStyles();
  const document = useDocumentById(route.params.documentId);
  const bar = (
    <View style={styles.bar}>
      <GlyphButton label="Back" glyph="chevron-back" tone="text" onPress={() => navigation.goBack()} />
      {document && (
        <>
          <DocumentLines document={document} />
          <GlyphButton label="Share" glyph="share-outline" tone="text" onPress={() => offerToShare(document)} />
        </>
      )}
    </View>
  );

  return (
    <Frame wide header={bar}>
      {document ? (
        <GuardedPages key={document.id} document={document} />
      ) : (
        <BlankPage glyph="document-outline" title="file deleted" help="Go back to choose another." />
      )}
    </Frame>
  );
}

const useStyles = paletteStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    padding: 6,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
  },
}));
