import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DocumentRow } from '@/components/documents/rows';
import { Panel } from '@/components/Frame';
import { GlyphTile } from '@/components/Glyph';
import { Words } from '@/components/Words';
import { SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { recentOutputs, useAllDocuments } from '@/services';

export function RecentOutputs(): ReactElement {
  const styles = useStyles();
  const documents = useAllDocuments();
  const recent = useMemo(() => recentOutputs(documents), [documents]);

  return (
    <>
      <Words size="heading" headingLevel={2} style={styles.heading}>
        Recent outputs
      </Words>
      {recent.length === 0 ? (
        <Panel style={styles.none}>
          <GlyphTile name="time-outline" size={38} radius={10} />
          <Words tone="secondary" style={styles.noneText}>
            What you make with these tools will be listed here.
          </Words>
        </Panel>
      ) : (
        <View style={styles.list}>
          {recent.map((document, index) => (
            <DocumentRow
              key={document.id}
              document={document}
              tileSize={38}
              style={[styles.row, index > 0 && styles.ruled]}
            />
          ))}
        </View>
      )}
    </>
  );
}

const useStyles = paletteStyles((palette) => ({
  heading: { marginTop: SPACE.xs, marginLeft: SPACE.sm },
  none: { flexDirection: 'row', alignItems: 'center' },
  noneText: { flex: 1 },
  list: { borderRadius: 16, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  row: { flexDirection: 'row', alignItems: 'center' },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
}));
