import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

/** A real one-page PDF. `options` are pdfkit's, such as its passwords. */
export function invoicePdf(options: PDFKit.PDFDocumentOptions = {}): Promise<Buffer> {
  const document = new PDFDocument(options).text('Fee invoice');
  document.end();
  return buffer(document);
}

export const PDF = await invoicePdf();
