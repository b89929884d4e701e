import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type MouseEvent,
  type ReactNode,
} from 'react';

import type { PdfViewProps } from '../../src/device/pdfView';
import { useRenderer } from '../../src/hooks/EngineProvider';
import { PdfError } from '../../src/pdf/PdfError';
import type { RendererDocument } from '../../src/pdf/renderer';
import { browserFileSystem } from '../browserFileSystem';
import { PageImage } from './PageImage';
import { useLinkLookup } from './useLinkLookup';
import { usePinchZoom } from './usePinchZoom';

// Every page is fitted into a slot of A4's proportions, so that no page has to be measured.
const SLOT_HEIGHT_TO_WIDTH = 1.38;
// The pages that are mounted, relative to the current one, in the order in which they are drawn.
const MOUNTED_PAGE_OFFSETS = [0, 1, -1, 2];
const PASSWORD_CODES = ['passwordRequired', 'incorrectPassword'];

/** Stands in for react-native-pdf, drawing pages with the app's own renderer. */
export function BrowserPdfView({
  ref,
  uri,
  password,
  initialPageNumber,
  onLoad,
  onPageChange,
  onFailure,
  onTap,
  onExternalLink,
}: PdfViewProps): ReactNode {
  const renderer = useRenderer();
  const scrollerRef = useRef<HTMLDivElement>(null);
  const jumpOffsetRef = useRef<number>(undefined);
  const positionRef = useRef({ topFraction: 0, clientWidth: 0 });
  const [pdf, setPdf] = useState<RendererDocument>();
  const [currentIndex, setCurrentIndex] = useState(0);
  const pageCount = pdf?.pageCount ?? 1;
  const findLink = useLinkLookup(uri, password);
  usePinchZoom(scrollerRef);

  function changePage(pageIndex: number): void {
    setCurrentIndex(pageIndex);
    onPageChange(pageIndex + 1);
  }

  const openDocument = useEffectEvent(async () => {
    try {
      const opened = await renderer.openDocument(await browserFileSystem.openSource(uri), password);
      setPdf(opened);
      const pageIndex = Math.min(initialPageNumber, opened.pageCount) - 1;
      positionRef.current.topFraction = pageIndex / opened.pageCount;
      changePage(pageIndex);
      onLoad(opened.pageCount);
      return opened;
    } catch (error) {
      const needsPassword = error instanceof PdfError && PASSWORD_CODES.includes(error.code);
      onFailure(needsPassword ? 'password' : 'unreadable');
      return undefined;
    }
  });
  useEffect(() => {
    const opening = Promise.resolve().then(() => openDocument());
    return () => void opening.then((opened) => opened?.close());
  }, []);

  // The content's height follows the width and the page count, and the browser keeps the offset in pixels.
  useEffect(() => {
    const scroller = scrollerRef.current!;
    const observer = new ResizeObserver(() => {
      scroller.scrollTop = positionRef.current.topFraction * scroller.scrollHeight;
      positionRef.current.clientWidth = scroller.clientWidth;
      jumpOffsetRef.current = scroller.scrollTop;
    });
    observer.observe(scroller);
    return () => observer.disconnect();
  }, [pdf]);

  function goToPage(pageNumber: number): void {
    const scroller = scrollerRef.current!;
    scroller.scrollTop = (scroller.scrollHeight * (pageNumber - 1)) / pageCount;
    positionRef.current.topFraction = (pageNumber - 1) / pageCount;
    jumpOffsetRef.current = scroller.scrollTop;
    changePage(pageNumber - 1);
  }

  useImperativeHandle(ref, () => ({ goToPage }));

  async function handleClick(event: MouseEvent): Promise<void> {
    const link = await findLink(event);
    if (typeof link === 'string') onExternalLink(link);
    else if (link) goToPage(link);
    else onTap();
  }

  function handleScroll(): void {
    const { scrollTop, scrollHeight, clientHeight, clientWidth } = scrollerRef.current!;
    // A resize can clamp the offset before the observer restores it.
    if (clientWidth === 0 || clientWidth !== positionRef.current.clientWidth) return;
    positionRef.current.topFraction = scrollTop / scrollHeight;
    // After a jump the requested page stays current, even if the next one is at the centre.
    if (scrollTop === jumpOffsetRef.current) return;
    // The current page is at the viewport's centre, or nearer its edge at either end of the document.
    const spaceAbove = Math.min(scrollTop, clientHeight / 4);
    const spaceBelow = Math.min(scrollHeight - clientHeight - scrollTop, clientHeight / 4);
    const probeOffset = (clientHeight * spaceAbove) / Math.max(1, spaceAbove + spaceBelow);
    const pageIndex = Math.floor(((scrollTop + probeOffset) / scrollHeight) * pageCount);
    changePage(Math.min(pageIndex, pageCount - 1));
  }

  const mountedIndexes = MOUNTED_PAGE_OFFSETS.map((offset) => currentIndex + offset).filter(
    (pageIndex) => pageIndex >= 0 && pageIndex < pageCount,
  );

  return (
    <div
      ref={scrollerRef}
      role="document"
      aria-label="PDF"
      tabIndex={0}
      onScroll={handleScroll}
      onClick={handleClick}
      style={SCROLLER_STYLE}
    >
      <div style={{ position: 'relative', aspectRatio: `1 / ${pageCount * SLOT_HEIGHT_TO_WIDTH}` }}>
        {pdf &&
          mountedIndexes.map((pageIndex) => (
            <PageImage key={pageIndex} pdf={pdf} pageIndex={pageIndex} />
          ))}
      </div>
    </div>
  );
}

const SCROLLER_STYLE = { flex: '1 1 0', overflow: 'auto', overflowAnchor: 'none' } as const;
