import { addCacheFile, downloadCacheFile } from './fileCache';

export const documentPicker = {
  pickFile() {
    return new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.addEventListener('cancel', () => resolve(null));
      input.addEventListener('change', () => {
        const [file] = input.files;
        resolve(file ? { uri: addCacheFile(file), name: file.name } : null);
      });
      input.click();
    });
  },

  async saveFile({ uri, fileName }) {
    downloadCacheFile(uri, fileName);
    return true;
  },
};
