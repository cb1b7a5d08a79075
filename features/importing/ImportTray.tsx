import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { GlyphButton, PushButton } from '@/components/Buttons';
import { Glyph } from '@/components/Glyph';
import { Meter } from '@/components/Meter';
import { NOTICE_GLYPHS } from '@/components/Notice';
import { Words } from '@/components/Words';
import { GUTTER, SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { useRoutes } from '@/hooks/useRoutes';
import { cancelAllImports, dismissImports, isUnderWay, summarizeImports, useImports, type ImportRow } from '@/services';

import { ImportLine } from './ImportLine';
import { needsAttention, presentImportReport } from './ImportReport';
import { importHeadline } from './importWording';

/** More than these are in the full report. */
const TRAY_LINES = 12;
const TRAY_SHARE_OF_WINDOW = 0.24;
/** In a window shorter than this, at normal text size, the lines would crowd out the screen's own list. */
const ROOMY_HEIGHT = 600;

let traysInView = 0;

export function isTrayInView(): boolean {
  return traysInView > 0;
}

/** A summary that has been seen goes away by itself, unless a file did not make it. */
function dismissIfAllArrived(): void {
  const { total, imported, repeats } = summarizeImports(useImports.getState().rows);
  if (total > 0 && imported + repeats === total) void dismissImports();
}

function TrayCard({ rows }: { rows: readonly ImportRow[] }): ReactElement {
  const styles = useStyles();
  const { height, fontScale } = useWindowDimensions();
  const hasRoom = rows.length === 1 || height / fontScale >= ROOMY_HEIGHT;
  const { remaining, fraction, failed, cancelled } = summarizeImports(rows);
  const tone = failed + cancelled > 0 ? 'warning' : 'success';
  const current = rows.find((row) => isUnderWay(row.state));
  const failures = rows.filter((row) => row.state.kind === 'failed');
  const others = rows.filter((row) => row.state.kind !== 'failed' && needsAttention(row));
  const lines = [...(current ? [current] : []), ...failures, ...others].slice(0, hasRoom ? TRAY_LINES : 0);

  return (
    <View role="region" aria-label="Imports" style={styles.tray}>
      <View style={styles.head}>
        {remaining === 0 && <Glyph name={NOTICE_GLYPHS[tone]} size={22} tone={tone} />}
        <Words
          size="name"
          maxFontSizeMultiplier={1.4}
          role="status"
          aria-live={remaining > 0 ? 'off' : 'polite'}
          style={styles.headline}
        >
          {importHeadline(rows)}
        </Words>
        <View style={styles.buttons}>
          <PushButton title="Details" look="plain" compact onPress={presentImportReport} />
          {remaining > 0 ? (
            <PushButton title="Cancel all" look="plain" compact onPress={cancelAllImports} />
          ) : (
            <GlyphButton label="Dismiss" glyph="close" onPress={dismissImports} />
          )}
        </View>
      </View>
      {remaining > 0 && (
        <View style={styles.meter}>
          <Meter label="Overall progress" fraction={fraction} />
        </View>
      )}
      <ScrollView style={{ maxHeight: height * TRAY_SHARE_OF_WINDOW }}>
        {lines.map((row) => (
          // The line of the file in hand stays put as files pass through it.
          <ImportLine key={row === current ? 'current' : row.id} row={row} />
        ))}
      </ScrollView>
    </View>
  );
}

function FocusedTray({ earlier }: TrayProps): ReactElement | null {
  const everyRow = useImports((imports) => imports.rows);
  const rows = earlier ? everyRow.filter((row) => !earlier.has(row.id)) : everyRow;
  // A tool shows the files themselves, so there a clean import needs no summary.
  const speaksForItself =
    earlier !== undefined && rows.length > 0 && rows.every((row) => row.state.kind === 'imported');

  useEffect(() => {
    traysInView++;
    return () => void traysInView--;
  }, []);
  useEffect(() => {
    if (speaksForItself) dismissIfAllArrived();
  }, [speaksForItself]);

  return rows.length === 0 || speaksForItself ? null : <TrayCard rows={rows} />;
}

interface TrayProps {
  /** On a tool's screen, the rows that are not its own. */
  earlier?: ReadonlySet<string>;
}

/** Progress and outcomes, docked at the foot of the screen in view. */
export function ImportTray({ earlier }: TrayProps): ReactElement | null {
  const navigation = useRoutes();
  useEffect(() => navigation.addListener('blur', dismissIfAllArrived), [navigation]);
  return useIsFocused() ? <FocusedTray earlier={earlier} /> : null;
}

/** A tool's own imports: those begun since it opened. */
export function useToolImports(): { dock: ReactElement; isImporting: boolean } {
  const [earlier] = useState(() => new Set(useImports.getState().rows.map((row) => row.id)));
  const isImporting = useImports(({ rows }) => rows.some((row) => isUnderWay(row.state) && !earlier.has(row.id)));
  useEffect(() => dismissIfAllArrived, []);
  return { dock: <ImportTray earlier={earlier} />, isImporting };
}

const useStyles = paletteStyles((palette) => ({
  tray: {
    marginHorizontal: GUTTER,
    marginVertical: SPACE.sm,
    borderRadius: 16,
    borderWidth: 1,
    borderColor: palette.primary,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.sm,
    padding: SPACE.xs,
    paddingLeft: 12,
  },
  headline: { flex: 1, minWidth: '35%', paddingVertical: SPACE.xs },
  buttons: { flexDirection: 'row', marginLeft: 'auto' },
  meter: { paddingHorizontal: 12, paddingBottom: 12 },
}));
