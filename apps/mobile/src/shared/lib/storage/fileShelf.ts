import Constants from 'expo-constants';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

/** A file in the customer's app storage. Plain JSON, to be kept in a draft or a list. */
export interface StoredFile {
  key: string;
  name: string;
  mime: string;
  size: number;
}

export type FileLabel = Omit<StoredFile, 'size'>;
/** A uri from a picker or the camera, or the content itself. */
export type FileSource = string | Blob | Uint8Array<ArrayBuffer>;

// Paths are worked out on each use, since iOS moves the app's folder at an update.
const shelfOf = (owner: string) => new Directory(Paths.document, 'customers', owner);
const folderOf = (owner: string, { key }: FileLabel) => new Directory(shelfOf(owner), key);
// The share sheet shows the name on disk.
const fileOf = (owner: string, label: FileLabel) =>
  new File(folderOf(owner, label), label.name.replace(/[^\w.-]+|^\.+/g, '_').slice(-100) || 'file');

function discard(folder: Directory) {
  if (folder.exists) folder.delete();
}

/** The pickers and the camera leave copies in the cache, and iOS one more of a document, in tmp/<app id>-Inbox. */
function discardPickedCopies() {
  for (const name of ['DocumentPicker', 'ImagePicker', 'ImageManipulator', 'Camera']) {
    discard(new Directory(Paths.cache, name));
  }
  if (Platform.OS !== 'ios') return;
  const appId = Constants.expoConfig?.ios?.bundleIdentifier;
  const inbox = new Directory(Paths.document.parentDirectory, 'tmp', `${appId}-Inbox`);
  if (inbox.exists) for (const copy of inbox.list()) copy.delete();
}

/** Android's backup is off for the whole app. iOS marks a folder, and with it all that is put inside. */
async function keepOutOfBackups(folder: Directory) {
  // The library puts the scheme back.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(folder.uri.replace('file://', ''));
}

export const fileShelf = {
  /** Resolves to the size in bytes. */
  async put(owner: string, label: FileLabel, source: FileSource): Promise<number> {
    folderOf(owner, label).create({ intermediates: true });
    await keepOutOfBackups(shelfOf(owner));
    const file = fileOf(owner, label);
    if (typeof source === 'string') await new File(source).copy(file);
    else file.write('arrayBuffer' in source ? new Uint8Array(await source.arrayBuffer()) : source);
    return file.size;
  },

  async uri(owner: string, label: FileLabel): Promise<string | null> {
    const file = fileOf(owner, label);
    return file.exists ? file.uri : null;
  },

  remove: async (owner: string, label: FileLabel) => discard(folderOf(owner, label)),

  async clear(owner: string): Promise<void> {
    discard(shelfOf(owner));
    discardPickedCopies();
  },

  /** React Native streams a part that is given as a uri. */
  async appendTo(form: FormData, { uri, name, mime }: { uri: string; name: string; mime: string }) {
    form.append('file', { uri, name, type: mime } as unknown as Blob);
  },
};
