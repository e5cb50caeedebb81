import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';

function invoicePaddedBy(bytes: number) {
  const document = new PDFDocument({ compress: false }).text('Fee invoice');
  document.ref({}).end(Buffer.alloc(bytes, 'x'));
  document.end();
  return buffer(document);
}

/** A valid one-page PDF of `size` bytes, or of about 1,400 if asked for fewer. */
export async function makePdf(size: number) {
  let padding = size;
  // Takes off what the PDF's own structure adds, which in turn depends on how many digits its offsets have.
  for (let pass = 0; pass < 2; pass += 1) {
    padding = Math.max(1, padding + size - (await invoicePaddedBy(padding)).length);
  }
  return invoicePaddedBy(padding);
}

/** The same, as `setFiles` and `setInputFiles` take it. */
export async function pdfFile(name: string, size: number) {
  return { name, mimeType: 'application/pdf', buffer: await makePdf(size) };
}
