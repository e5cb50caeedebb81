import type { PDFDocumentLoadingTask, PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useState } from 'react';

import { ErrorState } from '@/shared/ui/components/ErrorState';

import { Opening } from './Opening';
import type { PagesProps } from './PdfPages';
import { PdfSheet } from './PdfSheet';
import { ZoomFrame } from './ZoomFrame';

const WIDEST_PAGE = 900;

/** A phone's browser shows no PDF in a frame, so pdf.js draws the pages. It draws no links and runs no scripts. */
export function PdfPages({ file, onUnreadable }: PagesProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const [engineMissing, setEngineMissing] = useState(false);

  useEffect(() => {
    if (engineMissing) return;
    let task: PDFDocumentLoadingTask | undefined;
    let left = false;
    async function read() {
      const readPdf = await import('./pdfjs').then(({ pdfReader }) => pdfReader()).catch(() => undefined);
      if (!readPdf) return setEngineMissing(true);
      const bytes = await (await fetch(file.uri)).arrayBuffer();
      if (left) return;
      task = readPdf(bytes);
      setPdf(await task.promise);
    }
    read().catch(() => left || onUnreadable());
    return () => {
      left = true;
      void task?.destroy();
    };
  }, [file.uri, onUnreadable, engineMissing]);

  if (engineMissing) return <ErrorState onRetry={() => setEngineMissing(false)} />;
  if (!pdf) return <Opening />;
  return (
    <ZoomFrame widest={WIDEST_PAGE}>
      {({ width }) => (
        <div
          role="document"
          aria-label={file.name}
          tabIndex={0}
          className="min-h-0 flex-1 basis-0 overflow-auto"
        >
          {Array.from({ length: pdf.numPages }, (_, index) => (
            <PdfSheet key={index} pdf={pdf} number={index + 1} width={width} onUnreadable={onUnreadable} />
          ))}
        </div>
      )}
    </ZoomFrame>
  );
}
