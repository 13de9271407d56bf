import type { FileService } from '@/lib/services/files';

/** In a browser, picking opens the file chooser and sharing downloads the file. */
export const files: FileService = {
  pickFile() {
    return new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { uri: URL.createObjectURL(file), name: file.name } : null);
      };
      input.click();
    });
  },
  async appendFile(form, fieldName, { uri, name }) {
    const response = await fetch(uri);
    form.append(fieldName, await response.blob(), name);
  },
  async shareFile({ name, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
