import { downloadCacheFile } from './fileCache';

export const shareSheet = {
  shareFile: async ({ uri }) => downloadCacheFile(uri),
};
