import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileService } from '@/lib/services/files';

export const files: FileService = {
  async pickFile() {
    // No type filter: Android file providers give CSV files many different types, and would grey them out.
    const { result } = await File.pickFileAsync({ multipleFiles: false });
    return result && { uri: result.uri, name: result.name };
  },
  async appendFile(form, fieldName, { uri }) {
    // React Native's FormData streams a file from this descriptor; the DOM types describe only Blob.
    form.append(fieldName, { uri, name: 'upload', type: 'application/octet-stream' } as unknown as Blob);
  },
  async shareFile({ name, mimeType, bytes }) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    await file.write(bytes);
    await shareAsync(file.uri, { mimeType });
  },
};
