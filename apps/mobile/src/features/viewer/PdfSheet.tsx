import type { PDFDocumentProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

/** Safari on a phone refuses canvases much larger than this. */
const MAX_PIXELS = 8_000_000;
const A4_SHAPE = 210 / 297;

interface PdfSheetProps {
  pdf: PDFDocumentProxy;
  number: number;
  width: number;
  onUnreadable: () => void;
}

/** One page on the web. Only pages in view hold a picture, so a long file costs no more than a short one. */
export function PdfSheet({ pdf, number, width, onUnreadable }: PdfSheetProps) {
  const { t } = useTranslation('viewer');
  const sheet = useRef<HTMLDivElement>(null);
  const [inView, setInView] = useState(false);
  const [{ shape, text }, setPage] = useState({ shape: A4_SHAPE, text: '' });

  useEffect(() => {
    const element = sheet.current;
    if (!element) return;
    const watch = new IntersectionObserver((seen) => setInView(seen.at(-1)?.isIntersecting ?? false), {
      root: element.parentElement,
      rootMargin: '100% 0px',
    });
    watch.observe(element);
    return () => watch.disconnect();
  }, []);

  useEffect(() => {
    if (!inView || width === 0) return;
    const canvas = Object.assign(document.createElement('canvas'), {
      className: 'absolute inset-0 h-full w-full',
    });
    let drawing: RenderTask | undefined;
    let left = false;
    async function draw() {
      const page = await pdf.getPage(number);
      if (left) return;
      const paper = page.getViewport({ scale: 1 });
      const sharp = (width * Math.max(devicePixelRatio, 2)) / paper.width;
      const viewport = page.getViewport({
        scale: Math.min(sharp, Math.sqrt(MAX_PIXELS / (paper.width * paper.height))),
      });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      drawing = page.render({ canvas, viewport });
      const [{ items }] = await Promise.all([page.getTextContent(), drawing.promise]);
      if (left) return;
      sheet.current?.append(canvas);
      setPage({
        shape: paper.width / paper.height,
        text: items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join(''),
      });
    }
    draw().catch(() => left || onUnreadable());
    return () => {
      left = true;
      drawing?.cancel();
      canvas.remove();
      canvas.width = 0;
    };
  }, [pdf, number, width, inView, onUnreadable]);

  return (
    <div
      ref={sheet}
      role="group"
      aria-label={t('page', { page: number, pages: pdf.numPages })}
      className="relative mx-auto mb-2 bg-white"
      style={{ width, aspectRatio: shape }}
    >
      <p className="sr-only">{text}</p>
    </div>
  );
}
