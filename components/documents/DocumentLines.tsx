import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { PdfDocument } from '@/services';

import { Glyph, GlyphTile } from '../Glyph';
import { datePhrase, factsPhrase } from '../phrases';
import { onlyOnWeb } from '../webProps';
import { Words } from '../Words';

/** The last words of a name, where "_part2" or " (2)" tells it from its neighbours. */
const NAME_ENDING = /^(.{12,}?)([ _-][ -~]{1,11})$/;

/** One line, cut in the middle. Browsers can only cut at the end, so there the ending is a piece of its own. */
export function ClippedName({ name }: { name: string }): ReactElement {
  const pieces = Platform.OS === 'web' ? NAME_ENDING.exec(name) : null;
  if (!pieces) {
    return (
      <Words size="name" numberOfLines={1} ellipsizeMode="middle" style={styles.leftAligned}>
        {name}
      </Words>
    );
  }
  return (
    <View style={styles.pieces}>
      <Words size="name" numberOfLines={1} style={[styles.shrinking, styles.spacesKept]}>
        {pieces[1]}
      </Words>
      <Words size="name" style={styles.spacesKept}>
        {pieces[2]}
      </Words>
    </View>
  );
}

export function PdfTile({ size = 44 }: { size?: number }): ReactElement {
  return <GlyphTile name="document-text-outline" size={size} radius={size < 44 ? 10 : 12} tone="error" />;
}

function datedFacts(document: PdfDocument): string {
  return `${factsPhrase(document)} · ${datePhrase(document.createdAt)}`;
}

/** What a screen reader says for a row. */
export function spokenDocument(document: PdfDocument): string {
  const lock = document.isEncrypted && document.pageCount !== null ? ', locked' : '';
  return `${document.name}, ${datedFacts(document).replace(/ ·/g, ',')}${lock}`;
}

export function DocumentLines({ document, dated }: { document: PdfDocument; dated?: boolean }): ReactElement {
  return (
    <View style={styles.lines}>
      <ClippedName name={document.name} />
      <View style={styles.facts}>
        {document.isEncrypted && (
          <View role="img" aria-label="Locked">
            <Glyph name="lock-closed" size={13} tone="warning" />
          </View>
        )}
        <Words size="detail" tone="secondary" style={styles.shrinking}>
          {dated ? datedFacts(document) : factsPhrase(document)}
        </Words>
      </View>
    </View>
  );
}

/** Stands where a Document was. */
export function DeletedLines(): ReactElement {
  return (
    <Words size="name" tone="secondary" style={styles.lines}>
      file deleted
    </Words>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: 2 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  pieces: { flexDirection: 'row', overflow: 'hidden' },
  shrinking: { flexShrink: 1 },
  leftAligned: { textAlign: 'left' },
  spacesKept: onlyOnWeb({ whiteSpace: 'pre' }),
});
