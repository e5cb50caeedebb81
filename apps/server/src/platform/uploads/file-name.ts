const MAX_NAME_LENGTH = 150;
const PERCENT_ENCODED = /^(?:[\w.!~*'()-]|%[\dA-F]{2})+$/i;
const UNSAFE_OR_EXTENSION = /[/\\\p{Cc}\p{Cs}\u202a-\u202e\u2066-\u2069]|\.(pdf|jpe?g|png)$/giu;

/**
 * React Native percent-encodes the whole of a file's name, as RFC 7578 allows. A browser encodes only quotation
 * marks, so in any other name a `%` is the user's own.
 */
function decode(name: string): string {
  try {
    return PERCENT_ENCODED.test(name) ? decodeURIComponent(name) : name.replaceAll('%22', '"');
  } catch {
    return name;
  }
}

/** The saved name always ends as the content says, so that a download cannot pose as a program or a page. */
export function safeFileName(sentName: string, extension: string): string {
  const stem = [...decode(sentName).replace(UNSAFE_OR_EXTENSION, '').trim()];
  return `${stem.slice(0, MAX_NAME_LENGTH).join('') || 'file'}.${extension}`;
}
