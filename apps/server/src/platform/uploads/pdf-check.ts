import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { runInNewContext } from 'node:vm';
import type { FileProblem } from '@edloan/domain';
import { init, type WrappedPdfiumModule as Pdfium } from '@embedpdf/pdfium';

// TypeScript describes this global only in its library for browsers.
declare const WebAssembly: {
  compile(bytes: Buffer): Promise<object>;
  Instance: new (module: object, imports: object) => { exports: Record<string, () => unknown> };
};

const TIME_LIMIT_MS = 5000;
const MEMORY_LIMIT_BYTES = 256 * 1024 * 1024;
const MAX_PAGES_OPENED = 100;
const FPDF_ERR_PASSWORD = 4;

const wasmFile = createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm');
const wasm = await WebAssembly.compile(await readFile(wasmFile));

/** PDFium is what Chrome and Android show PDFs with. Each file gets a new one, so none can spoil the next. */
function startPdfium(): Promise<Pdfium> {
  return init({
    instantiateWasm(imports: { env: { emscripten_resize_heap(bytes: number): boolean } }, ready) {
      // A few kilobytes of PDF can unpack to gigabytes, and this call is how PDFium asks for memory.
      function emscripten_resize_heap(bytes: number) {
        if (bytes >>> 0 > MEMORY_LIMIT_BYTES) throw new RangeError('The PDF needs too much memory.');
        return imports.env.emscripten_resize_heap(bytes);
      }
      const env = { ...imports.env, emscripten_resize_heap };
      const instance = new WebAssembly.Instance(wasm, { ...imports, env });
      ready(instance);
      return instance.exports;
    },
  });
}

function openPages(library: Pdfium, bytes: Buffer): FileProblem | null {
  library.PDFiumExt_Init();
  const address = library.pdfium.wasmExports.malloc(bytes.length);
  library.pdfium.HEAPU8.set(bytes, address);
  // The empty password opens a file that has only an owner's password, as every viewer does.
  const document = library.FPDF_LoadMemDocument(address, bytes.length, '');
  if (!document)
    return library.FPDF_GetLastError() === FPDF_ERR_PASSWORD ? 'password_protected_pdf' : 'damaged_pdf';

  const pages = Math.min(library.FPDF_GetPageCount(document), MAX_PAGES_OPENED);
  for (let index = 0; index < pages; index += 1) {
    const page = library.FPDF_LoadPage(document, index);
    if (!page) return 'damaged_pdf';
    library.FPDF_ClosePage(page);
  }
  return pages > 0 ? null : 'damaged_pdf';
}

/** Why a reader could not open this PDF. It blocks its thread, so it is for a worker. */
export async function pdfProblem(bytes: Buffer): Promise<FileProblem | null> {
  const library = await startPdfium();
  try {
    // A script's timeout is the one way to interrupt WebAssembly and keep the thread.
    return runInNewContext('open()', { open: () => openPages(library, bytes) }, { timeout: TIME_LIMIT_MS });
  } catch {
    return 'too_complex_pdf';
  }
}
