import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankPage } from '@/components/Blank';
import { GlyphButton, PushButton } from '@/components/Buttons';
import { Words } from '@/components/Words';
import { VIEWER_ZOOM } from '@/constants/limits';
import { BRAND, SPACE } from '@/constants/theme';
import { Viewer } from '@/platform/pageRenderer';
import type { PdfDocument } from '@/services';

const ZOOM_STEP = 0.5;

export function PagesView({ document, password }: { document: PdfDocument; password?: string }): ReactElement {
  const [zoom, setZoom] = useState<number>(VIEWER_ZOOM.min);
  const [place, setPlace] = useState<string>();
  const [broken, setBroken] = useState(false);
  const zoomBy = (step: number): void => setZoom(Math.min(VIEWER_ZOOM.max, Math.max(VIEWER_ZOOM.min, zoom + step)));

  if (broken) {
    return (
      <BlankPage
        glyph="eye-off-outline"
        title="These pages can't be drawn"
        help="The file is unchanged, and can still be shared."
      >
        <PushButton title="Retry" look="gradient" onPress={() => setBroken(false)} />
      </BlankPage>
    );
  }
  return (
    <>
      <View style={styles.canvas}>
        <Viewer
          path={document.uri}
          password={password}
          zoom={zoom}
          onZoomChange={setZoom}
          onPageChange={(page, pageCount) => setPlace(`${page} of ${pageCount}`)}
          onError={() => setBroken(true)}
        />
      </View>
      <View style={styles.controls}>
        <GlyphButton
          label="Zoom out"
          glyph="remove"
          tone="text"
          disabled={zoom <= VIEWER_ZOOM.min}
          onPress={() => zoomBy(-ZOOM_STEP)}
        />
        <Words size="name" centered style={styles.place}>
          {place ?? 'Opening…'}
        </Words>
        <GlyphButton
          label="Zoom in"
          glyph="add"
          tone="text"
          disabled={zoom >= VIEWER_ZOOM.max}
          onPress={() => zoomBy(ZOOM_STEP)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  canvas: { flex: 1, backgroundColor: BRAND.canvas },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm, padding: 2 },
  place: { minWidth: 110 },
});
