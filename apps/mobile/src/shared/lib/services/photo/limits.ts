/** An A4 page at about 190 dpi: small print stays legible in a few hundred kilobytes. */
const LONGEST_EDGE = 2200;
export const JPEG_QUALITY = 0.7;

/** The size to save a photo at. A long screenshot keeps its width, and nothing is enlarged. */
export function fittedSize({ width, height }: { width: number; height: number }) {
  const shortestEdge = LONGEST_EDGE / 2;
  const scale = Math.min(
    1,
    Math.max(LONGEST_EDGE / Math.max(width, height), shortestEdge / Math.min(width, height)),
  );
  return { width: Math.round(width * scale), height: Math.round(height * scale) };
}
