export { customerStore, DRAFT_PREFIX, useStoredValues } from './customerStore';
export { openFile, removeFile, saveFile, type StoredFile } from './files';
