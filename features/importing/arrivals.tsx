import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { create } from 'zustand';

import { Blank } from '@/components/Blank';
import { everydayEntries, toolEntries } from '@/components/documents/actions';
import { presentMenu } from '@/components/overlay';
import { counted, factsPhrase } from '@/components/phrases';
import { toastProblem } from '@/components/toasts';
import { BRAND, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useRoutes, type StackNavigation } from '@/hooks/useRoutes';
import { watchArrivals, type IncomingFile, type PdfDocument } from '@/services';

import { bringIn, type DocumentReceiver } from './requestDocuments';

const useDrop = create<{ isDragging: boolean; target?: DocumentReceiver }>(() => ({ isDragging: false }));

/** While this screen is in view, files dropped on the window are handed to it. */
export function useDropTarget(receive: DocumentReceiver): void {
  const isFocused = useIsFocused();
  const deliver = useEffectEvent(receive);
  useEffect(() => {
    if (!isFocused) return undefined;
    useDrop.setState({ target: (documents) => deliver(documents) });
    return () => useDrop.setState({ target: undefined });
  }, [isFocused]);
}

function offerNextStep(navigation: StackNavigation, documents: PdfDocument[]): void {
  const [first] = documents;
  const tools = toolEntries(navigation, documents);
  if (documents.length > 1) presentMenu({ title: `${counted(documents.length, 'PDF')} are in Files` }, [tools]);
  else
    presentMenu({ title: first.name, subtitle: `In Files · ${factsPhrase(first)}` }, [
      everydayEntries(navigation, first),
      tools,
    ]);
}

/** "Open with" on phones and drops in browsers. For the screen at the root of the stack. */
export function useArrivals(): void {
  const navigation = useRoutes();

  useEffect(() => {
    function onFiles(files: IncomingFile[]): void {
      if (files.length === 0) return toastProblem({ title: 'There were no PDFs in that' });
      // A tool that is open keeps its place, and the work in it.
      if (navigation.isFocused()) navigation.navigate('Tabs', { screen: 'Files' });
      const offer: DocumentReceiver = (documents) => offerNextStep(navigation, documents);
      void bringIn(files, Platform.OS === 'web' ? useDrop.getState().target : offer);
    }
    return watchArrivals({ onFiles, onDragChange: (isDragging) => useDrop.setState({ isDragging }) });
  }, [navigation]);
}

export function DropVeil(): ReactElement | null {
  const styles = useStyles();
  if (!useDrop((drop) => drop.isDragging)) return null;
  return (
    <View pointerEvents="none" style={styles.veil}>
      <View style={styles.zone}>
        <Blank
          glyph="download-outline"
          title="Drop to import"
          help="PDFs or whole folders. They stay on this device."
        />
      </View>
    </View>
  );
}

const useStyles = paletteStyles((palette) => ({
  veil: {
    position: 'absolute',
    inset: 0,
    padding: SPACE.lg,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: BRAND.scrim,
  },
  zone: {
    borderRadius: 24,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: palette.primary,
    backgroundColor: palette.card,
  },
}));
