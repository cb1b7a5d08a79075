import { useEffect, useMemo, useRef, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from 'react-native-pdf-light';

import { VIEWER_ZOOM } from '@/constants/limits';

import type { PageRenderer, PageSource } from './contracts';
import { attempt } from './errors';
import { fileStorage } from './fileStorage';
import { newScratchPath } from './paths';
import { pdfEngine } from './pdfEngine';
import { barePathOf, fileAt } from './phone/locations';
import { clampZoom, PAGE_GAP, passwordForms, THUMBNAIL_DELAY_MS } from './viewing';

const FIT_WIDTH = 0;
const OPENING: PageSource = { status: 'opening' };

export const Viewer: PageRenderer['Viewer'] = ({
  path,
  password,
  zoom,
  onZoomChange,
  onPageChange,
  onError,
  style,
}) => {
  const source = useMemo(() => ({ uri: fileAt(path).uri }), [path]);
  const [refusals, setRefusals] = useState(0);
  const forms = passwordForms(password);

  // Android reloads the file whenever a prop changes, so a zoom that came from a pinch is not handed back.
  const [scale, setScale] = useState({ given: zoom, seen: zoom });
  if (zoom !== scale.seen) {
    // The same value as before would not reach the native view, which may have been pinched since.
    setScale({ given: zoom === scale.given ? zoom + 0.001 : zoom, seen: zoom });
  }
  const reportPinch = (pinched: number) => {
    const seen = clampZoom(pinched);
    setScale(({ given }) => ({ given, seen }));
    onZoomChange(seen);
  };

  const shownPage = useRef(1);
  const reportPage = (page: number, pageCount: number) => {
    shownPage.current = page;
    onPageChange?.(page, pageCount);
  };

  return (
    <View style={[styles.fill, style]}>
      <Pdf
        key={refusals}
        source={source}
        password={forms[refusals]}
        scale={scale.given}
        minScale={VIEWER_ZOOM.min}
        maxScale={VIEWER_ZOOM.max}
        fitPolicy={FIT_WIDTH}
        spacing={PAGE_GAP}
        renderActivityIndicator={() => <ActivityIndicator />}
        onScaleChanged={reportPinch}
        onLoadComplete={(pageCount) => reportPage(shownPage.current, pageCount)}
        onPageChanged={reportPage}
        onError={() => (refusals + 1 < forms.length ? setRefusals(refusals + 1) : onError?.())}
        style={styles.fill}
      />
    </View>
  );
};

/** The thumbnail view takes no password, so a locked file is drawn from a decrypted copy that goes on unmounting. */
export const usePageSource: PageRenderer['usePageSource'] = (path, password) => {
  const [copy, setCopy] = useState<PageSource>(OPENING);
  useEffect(() => {
    if (!password) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    const copyPath = newScratchPath();
    const written = pdfEngine.copyForViewing({ path, password }, copyPath, { signal }).then(
      () => signal.aborted || setCopy({ status: 'open', path: copyPath }),
      () => signal.aborted || setCopy({ status: 'failed' }),
    );
    return () => {
      controller.abort();
      setCopy(OPENING);
      void attempt(written.then(() => fileStorage.remove(copyPath)));
    };
  }, [path, password]);
  return useMemo(() => (password ? copy : { status: 'open', path }), [path, password, copy]);
};

/** Android opens the file on the UI thread for each new page, so the view is made only once the cell has settled. */
function SettledPage({ path, page, width, height }: { path: string; page: number; width: number; height: number }) {
  const [source, setSource] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setSource(barePathOf(fileAt(path))), THUMBNAIL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [path]);
  return source ? <PdfView source={source} page={page - 1} resizeMode="contain" style={{ width, height }} /> : null;
}

export const PageThumbnail: PageRenderer['PageThumbnail'] = ({ source, page, width, height }) => (
  <View pointerEvents="none" style={{ width, height }}>
    {source.status === 'open' && (
      <SettledPage key={`${source.path}#${page}`} path={source.path} page={page} width={width} height={height} />
    )}
  </View>
);

export const CoverThumbnail: PageRenderer['CoverThumbnail'] = ({ path, width, height }) => (
  <PageThumbnail source={{ status: 'open', path }} page={1} width={width} height={height} />
);

const styles = StyleSheet.create({ fill: { flex: 1, backgroundColor: 'transparent' } });
