import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { useRoutes } from '@/hooks/useRoutes';
import type { PdfDocument } from '@/services';

import { GlyphButton } from '../Buttons';
import { hapticTick, Tick } from '../Choices';
import { Tappable } from '../Tappable';
import { presentDocumentMenu, previewDocument } from './actions';
import { DocumentLines, PdfTile, spokenDocument } from './DocumentLines';
import { useCardStyles } from './cardStyles';

interface DocumentRowProps {
  document: PdfDocument;
  tileSize?: number;
  onLongPress?: () => void;
  style: StyleProp<ViewStyle>;
}

/** A tap previews the file; the dots open its menu. */
export function DocumentRow({ document, tileSize, onLongPress, style }: DocumentRowProps): ReactElement {
  const styles = useCardStyles();
  const navigation = useRoutes();
  return (
    <View style={style}>
      <Tappable
        label={spokenDocument(document)}
        hint="Opens the preview"
        onPress={() => previewDocument(navigation, document)}
        onLongPress={onLongPress}
        style={styles.main}
      >
        <PdfTile size={tileSize} />
        <DocumentLines document={document} dated />
      </Tappable>
      <GlyphButton
        label={`More actions for ${document.name}`}
        glyph="ellipsis-vertical"
        onPress={() => presentDocumentMenu(navigation, document)}
      />
    </View>
  );
}

interface TickRowProps {
  label: string;
  on: boolean;
  position?: number;
  onPress: () => void;
  children: ReactNode;
}

export function TickRow({ label, on, position, onPress, children }: TickRowProps): ReactElement {
  const styles = useCardStyles();
  const press = (): void => {
    hapticTick();
    onPress();
  };
  return (
    <Tappable
      role="checkbox"
      label={label}
      hint={position === undefined ? undefined : `Number ${position} in the order`}
      on={on}
      onPress={press}
      style={[styles.card, styles.spaced, on && styles.chosen]}
    >
      <View style={[styles.main, styles.tick]}>
        {children}
        <Tick on={on} position={position} />
      </View>
    </Tappable>
  );
}
