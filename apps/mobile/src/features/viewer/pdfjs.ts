// The web's PDF engine. It is large, so it is reached only through import().
import { getDocument, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';

// One worker for the life of the page, so that a second file needs nothing from the network.
const port = new Worker(new URL('./pdfjs.worker', window.location.href));
const worker = PDFWorker.create({ port });

export const readPdf = (data: ArrayBuffer) =>
  getDocument({ data, worker, isEvalSupported: false, useWasm: false });
