import { File } from 'expo-file-system';
import type { FilePicker } from '../providers/services/file-picker.ts';

export const filePicker: FilePicker = {
  async pickFile() {
    // Android's providers give a CSV file various MIME types, so no type is filtered out.
    const { result: file } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
