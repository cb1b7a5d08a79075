import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Segments } from '@/components/Choices';
import { Frame, Masthead, ScrollingBody } from '@/components/Frame';
import { Glyph } from '@/components/Glyph';
import { askToProceed } from '@/components/overlay';
import { counted, sizePhrase, totalSizeOf } from '@/components/phrases';
import { storageProblem } from '@/components/problems';
import { PAGE_SIZE_CHOICES, saveSetting } from '@/components/saveSetting';
import { Tappable } from '@/components/Tappable';
import { toastDone, toastProblem } from '@/components/toasts';
import { Words } from '@/components/Words';
import { SPACE } from '@/constants/theme';
import { paletteStyles } from '@/hooks/usePalette';
import { version } from '@/package.json';
import { allDocuments, eraseEverything, useAllDocuments, useSettings } from '@/services';

const KEEP_ORIGINALS = 'Keep originals after delete-pages';

const PRIVACY_POINTS = [
  ['Your files stay here', 'Every tool works offline, on this device. A file leaves only when you share it.'],
  ['Passwords are never saved', 'They are held in memory while you use them, and cannot be recovered.'],
  ['No account, tracking or backup', 'Removing Pagefold removes its files, so share any that you want to keep.'],
];

const CREDITS = 'Uses Noto Sans (SIL Open Font License 1.1), pdf-lib (MIT) and, in browsers, pdf.js (Apache 2.0).';

async function askToClear(): Promise<void> {
  const agreed = await askToProceed({
    title: 'Clear all files?',
    detail: `This deletes the ${counted(allDocuments().length, 'PDF')} in Pagefold and all temporary copies. The files that you imported from stay where they are. This can't be undone.`,
    proceed: 'Clear all',
  });
  if (!agreed) return;
  try {
    await eraseEverything();
    toastDone('All files cleared');
  } catch (error) {
    toastProblem(storageProblem("Some files couldn't be cleared", error));
  }
}

function SettingsGroup({ title, children }: { title: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Words size="label" tone="secondary" headingLevel={2} style={styles.heading}>
        {title}
      </Words>
      <View style={styles.group}>{children}</View>
    </>
  );
}

function SettingLines({ title, help }: { title: string; help: string }): ReactElement {
  return (
    <View style={useStyles().lines}>
      <Words size="item">{title}</Words>
      <Words size="help" tone="secondary">
        {help}
      </Words>
    </View>
  );
}

export function SettingsHome(): ReactElement {
  const styles = useStyles();
  const { defaultPageSize, keepOriginals } = useSettings();
  const documents = useAllDocuments();

  return (
    <Frame header={<Masthead title="Settings" />}>
      <ScrollingBody>
        <SettingsGroup title="Preferences">
          <View style={styles.row}>
            <SettingLines title="Default page size" help="For new text pages" />
            <Segments
              label="Default page size"
              choices={PAGE_SIZE_CHOICES}
              value={defaultPageSize}
              onChange={(size) => saveSetting({ defaultPageSize: size })}
            />
          </View>
          <Tappable
            role="switch"
            label={KEEP_ORIGINALS}
            on={keepOriginals}
            onPress={() => saveSetting({ keepOriginals: !keepOriginals })}
            style={[styles.row, styles.ruled]}
          >
            <SettingLines
              title={KEEP_ORIGINALS}
              help={
                keepOriginals
                  ? 'The original stays beside the edited copy'
                  : 'The original is deleted once the copy is saved'
              }
            />
            <View style={[styles.track, keepOriginals && styles.trackOn]}>
              <View style={styles.thumb} />
            </View>
          </Tappable>
        </SettingsGroup>

        <SettingsGroup title="Storage">
          <View style={styles.row}>
            <SettingLines
              title="In Files"
              help={`${counted(documents.length, 'PDF')} · ${sizePhrase(totalSizeOf(documents))}`}
            />
          </View>
          <Tappable label="Clear all files" onPress={askToClear} style={[styles.row, styles.ruled]}>
            <Words size="item" tone="error" style={styles.lines}>
              Clear all files
            </Words>
            <Glyph name="trash-outline" size={22} tone="error" />
          </Tappable>
        </SettingsGroup>

        <SettingsGroup title="About and privacy">
          {PRIVACY_POINTS.map(([title, help], index) => (
            <View key={title} style={[styles.row, index > 0 && styles.ruled]}>
              <SettingLines title={title} help={help} />
            </View>
          ))}
        </SettingsGroup>
        <Words size="detail" tone="secondary" centered>
          {`Pagefold ${version}\n${CREDITS}`}
        </Words>
      </ScrollingBody>
    </Frame>
  );
}

const useStyles = paletteStyles((palette) => ({
  heading: { marginTop: SPACE.sm, marginBottom: -SPACE.xs, marginLeft: SPACE.sm },
  group: { borderRadius: 14, borderWidth: 1, borderColor: palette.border, backgroundColor: palette.card },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: SPACE.md,
    paddingVertical: 12,
  },
  ruled: { borderTopWidth: 1, borderTopColor: palette.border },
  lines: { flex: 1, gap: 2 },
  track: { width: 50, padding: 3, borderRadius: 15, backgroundColor: palette.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.primary },
  thumb: { width: 24, height: 24, borderRadius: 12, backgroundColor: palette.onPrimary },
}));
