import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import type { PageRenderer, PageSource, ThumbnailBox } from '../contracts';
import { attempt } from '../errors';
import { thumbnailCache } from '../thumbnailCache';
import { THUMBNAIL_DELAY_MS } from '../viewing';
import { drawPage, openPdf, type OpenPdf } from './pdfFile';

const OPENING: PageSource = { status: 'opening' };
/** pdf.js parses in its worker and paints here, so two at once keep both busy and leave the scroll smooth. */
const lanes = [Promise.resolve(), Promise.resolve()];
let turn = 0;

const openFiles = new WeakMap<PageSource, OpenPdf>();

export const usePageSource: PageRenderer['usePageSource'] = (path, password) => {
  const [source, setSource] = useState<PageSource>(OPENING);
  useEffect(() => {
    const pdf = openPdf(path, password);
    const opened: PageSource = { status: 'open', path };
    let isCurrent = true;
    openFiles.set(opened, pdf);
    pdf
      .withDocument(() => undefined)
      .then(
        () => isCurrent && setSource(opened),
        () => isCurrent && setSource({ status: 'failed' }),
      );
    return () => {
      isCurrent = false;
      setSource(OPENING);
      pdf.close();
      if (password) thumbnailCache.forget(path);
    };
  }, [path, password]);
  return source;
};

interface ThumbnailProps extends ThumbnailBox {
  path: string;
  page: number;
  /** Without one, the file is opened for this picture alone. */
  pdf?: OpenPdf;
}

async function drawThumbnail({ path, page, pdf, ...box }: ThumbnailProps, signal: AbortSignal): Promise<ImageBitmap> {
  signal.throwIfAborted();
  const file = pdf ?? openPdf(path);
  try {
    return await createImageBitmap(await file.withPage(page, (opened) => drawPage(opened, box, signal)));
  } finally {
    if (!pdf) file.close();
  }
}

function Thumbnail({ path, page, pdf, width, height }: ThumbnailProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  // Before the paint, so that a recycled cell never shows the page that it held before.
  useLayoutEffect(() => {
    const canvas = canvasRef.current;
    if (!canvas) return undefined;
    const show = (picture?: ImageBitmap) => {
      canvas.width = picture?.width ?? 0;
      canvas.height = picture?.height ?? 0;
      if (picture) canvas.getContext('2d')?.drawImage(picture, 0, 0);
    };
    const variant = `${page}@${width}x${height}`;
    const cached = thumbnailCache.get<ImageBitmap>(path, variant);
    show(cached);
    if (cached) return undefined;

    const controller = new AbortController();
    const draw = async () => {
      const picture = await drawThumbnail({ path, page, pdf, width, height }, controller.signal);
      controller.signal.throwIfAborted();
      thumbnailCache.set(path, variant, picture);
      show(picture);
    };
    const timer = setTimeout(() => {
      const lane = turn++ % lanes.length;
      lanes[lane] = attempt(lanes[lane].then(draw));
    }, THUMBNAIL_DELAY_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [path, page, pdf, width, height]);

  return <canvas ref={canvasRef} aria-hidden style={{ width, height, objectFit: 'contain', pointerEvents: 'none' }} />;
}

export const PageThumbnail: PageRenderer['PageThumbnail'] = ({ source, page, ...box }) =>
  source.status === 'open' ? (
    <Thumbnail path={source.path} pdf={openFiles.get(source)} page={page} {...box} />
  ) : (
    <div style={box} />
  );

export const CoverThumbnail: PageRenderer['CoverThumbnail'] = (props) => <Thumbnail page={1} {...props} />;
