import type { FilePicker } from '@fettle/mobile/providers/services/file-picker.ts';

export const browserFilePicker: FilePicker = {
  async pickFile() {
    const input = document.createElement('input');
    input.type = 'file';
    await new Promise((resolve) => {
      input.addEventListener('change', resolve);
      input.addEventListener('cancel', resolve);
      input.click();
    });
    const file = input.files?.[0];
    return file ? { byteCount: file.size, readText: () => file.text() } : null;
  },
};
