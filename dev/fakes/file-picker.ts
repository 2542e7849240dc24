import type { FilePicker, PickedFile } from '@fettle/mobile/providers/services/file-picker.ts';

export class FakeFilePicker implements FilePicker {
  private file: PickedFile | null = null;

  /** Sets the file that the picker returns. Without one, it behaves as if cancelled. */
  setFile(text: string, byteCount = text.length): void {
    this.file = { byteCount, readText: async () => text };
  }

  async pickFile(): Promise<PickedFile | null> {
    return this.file;
  }
}
