import { getDocumentAsync } from 'expo-document-picker';

/** A file where the picker or the camera left it. Copy it with `saveFile` to keep it. */
export interface PickedFile {
  uri: string;
  name: string;
  /** Unset where the phone cannot tell. */
  mime?: string;
  size?: number;
}

const UNKNOWN_TYPES = ['', 'application/octet-stream'];

/** Opens the system's file picker, which needs no permission. Empty if the user backs out. */
export async function pickFiles(options: {
  types: readonly string[];
  multiple?: boolean;
}): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: [...options.types], multiple: options.multiple });
  return (assets ?? []).map(({ uri, name, size, mimeType = '' }) => ({
    uri,
    name,
    size,
    mime: UNKNOWN_TYPES.includes(mimeType) ? undefined : mimeType,
  }));
}
