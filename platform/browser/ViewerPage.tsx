import { memo, useEffect, useRef, useState, type CSSProperties } from 'react';

import { attempt } from '../errors';
import { drawPage, type OpenPdf } from './pdfFile';

interface ViewerPageProps {
  pdf: OpenPdf;
  pageNumber: number;
  /** Width over height, until the page's own is known. */
  guessedAspect: number;
  /** In CSS pixels. 0 for a page that is too far away to draw. */
  drawWidth: number;
}

/** While a pinch goes on, the picture that is there is stretched. */
const REDRAW_DELAY_MS = 120;
const COVER: CSSProperties = { position: 'absolute', inset: 0, width: '100%', height: '100%' };
/** For screen readers and the browser's search. */
const UNSEEN_TEXT: CSSProperties = { ...COVER, opacity: 0, overflow: 'clip', pointerEvents: 'none' };

function PageContent({
  pdf,
  pageNumber,
  drawWidth,
  onAspect,
}: Omit<ViewerPageProps, 'guessedAspect'> & { onAspect(aspect: number): void }) {
  const frameRef = useRef<HTMLDivElement>(null);
  const [text, setText] = useState('');

  useEffect(() => {
    const controller = new AbortController();
    const frame = frameRef.current;
    const draw = () =>
      pdf.withPage(pageNumber, async (page) => {
        const { width, height } = page.getViewport({ scale: 1 });
        onAspect(width / height);
        const canvas = await drawPage(page, { width: drawWidth, height: Infinity }, controller.signal);
        Object.assign(canvas, { role: 'img', ariaLabel: `Page ${pageNumber}` });
        Object.assign(canvas.style, COVER);
        frame?.replaceChildren(canvas);
        const { items } = await page.getTextContent();
        setText(items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''));
      });
    const timer = setTimeout(() => attempt(draw()), frame?.hasChildNodes() ? REDRAW_DELAY_MS : 0);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [pdf, pageNumber, drawWidth, onAspect]);

  return (
    <>
      <div ref={frameRef} />
      <div style={UNSEEN_TEXT}>{text}</div>
    </>
  );
}

export const ViewerPage = memo(function ViewerPage({ guessedAspect, ...content }: ViewerPageProps) {
  const [aspect, setAspect] = useState(guessedAspect);
  return (
    <div style={{ position: 'relative', aspectRatio: aspect, background: 'white' }}>
      {content.drawWidth > 0 && <PageContent {...content} onAspect={setAspect} />}
    </div>
  );
});
