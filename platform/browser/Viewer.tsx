import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState, type CSSProperties } from 'react';
import { View } from 'react-native';

import type { PageRenderer } from '../contracts';
import { PAGE_GAP } from '../viewing';
import { openPdf, type OpenPdf } from './pdfFile';
import { useZoomGestures } from './useZoomGestures';
import { ViewerPage } from './ViewerPage';

interface ShownFile {
  pdf: OpenPdf;
  pageCount: number;
  firstAspect: number;
}

const SCROLLER: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflowX: 'auto',
  overflowY: 'scroll',
  touchAction: 'pan-x pan-y',
  userSelect: 'none',
};
/** On a wide window a page at zoom 1 is no wider than this. */
const MAX_FIT_WIDTH = 900;

/** The page, numbered from 1, that lies at a height in the column. */
function pageAt(pages: HTMLCollection, top: number): number {
  let [low, high] = [0, pages.length - 1];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if ((pages[middle] as HTMLElement).offsetTop <= top) low = middle;
    else high = middle - 1;
  }
  return low + 1;
}

export const Viewer: PageRenderer['Viewer'] = ({
  path,
  password,
  zoom,
  onZoomChange,
  onPageChange,
  onError,
  style,
}) => {
  const scrollerRef = useRef<HTMLDivElement>(null);
  const [file, setFile] = useState<ShownFile>();
  const [viewWidth, setViewWidth] = useState(0);
  const [firstNear, setFirstNear] = useState(1);
  const [lastNear, setLastNear] = useState(1);
  const [currentPage, setCurrentPage] = useState(1);
  /** The point that stays put in a zoom: the middle of the view, or its top while that is at the top of the file. */
  const anchor = useRef({ x: 0.5, y: 0 });
  const pageWidth = Math.round(Math.min(viewWidth - 2 * PAGE_GAP, MAX_FIT_WIDTH) * zoom);

  useZoomGestures(scrollerRef, zoom, onZoomChange);

  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    const pdf = openPdf(path, password);
    let isCurrent = true;
    pdf
      .withDocument(async (document) => {
        const { width, height } = (await document.getPage(1)).getViewport({ scale: 1 });
        if (isCurrent) setFile({ pdf, pageCount: document.numPages, firstAspect: width / height });
      })
      .catch(() => isCurrent && reportError());
    return () => {
      isCurrent = false;
      setFile(undefined);
      pdf.close();
    };
  }, [path, password]);

  const reportPage = useEffectEvent((page: number, pageCount: number) => onPageChange?.(page, pageCount));
  useEffect(() => {
    if (file) reportPage(currentPage, file.pageCount);
  }, [file, currentPage]);

  useLayoutEffect(() => {
    const scroller = scrollerRef.current;
    if (!scroller) return;
    scroller.scrollLeft = anchor.current.x * scroller.scrollWidth - scroller.clientWidth / 2;
    scroller.scrollTop = anchor.current.y * scroller.scrollHeight - scroller.clientHeight / 2;
  }, [pageWidth]);

  useEffect(() => {
    const scroller = scrollerRef.current;
    const column = scroller?.firstElementChild;
    if (!scroller || !column) return undefined;
    const measure = () => {
      const { scrollTop, scrollLeft, scrollWidth, scrollHeight, clientWidth, clientHeight } = scroller;
      // A screen further down the stack is hidden, not unmounted.
      if (clientWidth === 0) return;
      const y = scrollTop > 0 ? (scrollTop + clientHeight / 2) / scrollHeight : 0;
      anchor.current = { x: (scrollLeft + clientWidth / 2) / scrollWidth, y };
      setViewWidth(clientWidth);
      setFirstNear(pageAt(column.children, scrollTop - clientHeight / 2));
      setLastNear(pageAt(column.children, scrollTop + 2 * clientHeight));
      // The reading line slides from the top of the view to its bottom, so that the first and last pages get a turn.
      const shareScrolled = scrollTop / Math.max(1, scrollHeight - clientHeight);
      setCurrentPage(pageAt(column.children, scrollTop + clientHeight * shareScrolled));
    };
    const observer = new ResizeObserver(measure);
    observer.observe(scroller);
    observer.observe(column);
    scroller.addEventListener('scroll', measure);
    return () => {
      observer.disconnect();
      scroller.removeEventListener('scroll', measure);
    };
  }, []);

  return (
    <View style={[{ flex: 1 }, style]}>
      <div ref={scrollerRef} role="region" aria-label="Pages" tabIndex={0} style={SCROLLER}>
        <div
          style={{ display: 'grid', gap: PAGE_GAP, padding: PAGE_GAP, margin: '0 auto', width: Math.max(0, pageWidth) }}
        >
          {file &&
            pageWidth > 0 &&
            Array.from({ length: file.pageCount }, (_, index) => (
              <ViewerPage
                key={index}
                pdf={file.pdf}
                pageNumber={index + 1}
                guessedAspect={file.firstAspect}
                drawWidth={index + 1 >= firstNear && index + 1 <= lastNear ? pageWidth : 0}
              />
            ))}
        </div>
      </div>
    </View>
  );
};
