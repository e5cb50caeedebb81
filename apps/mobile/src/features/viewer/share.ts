import { shareAsync } from 'expo-sharing';

import type { LocalFile } from './useLocalCopy';

export const saveOrShare = ({ uri, mime, name }: LocalFile): Promise<void> =>
  shareAsync(uri, { mimeType: mime, dialogTitle: name });
