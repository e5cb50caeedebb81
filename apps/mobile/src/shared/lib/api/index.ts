export { newKey } from '../newKey';
export { ApiError } from './ApiError';
export { api } from './client';
export { download, upload } from './transfers';
