// The web's PDF engine. It is large, so it is reached only through import().
import { getDocument, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';

// One worker for the life of the page, so that a second file needs nothing from the network.
let running: PDFWorker | undefined;

function startWorker(): Promise<PDFWorker> {
  const port = new Worker(new URL('./pdfjs.worker', window.location.href));
  return new Promise((resolve, reject) => {
    port.addEventListener('message', () => resolve(PDFWorker.create({ port })), { once: true });
    port.addEventListener('error', reject);
  });
}

/** Fails if the worker's script cannot be fetched, and may then be tried again. */
export async function pdfReader() {
  const worker = (running ??= await startWorker());
  return (data: ArrayBuffer) => getDocument({ data, worker, isEvalSupported: false, useWasm: false });
}
