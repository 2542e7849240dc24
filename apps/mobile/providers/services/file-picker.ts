export interface PickedFile {
  byteCount: number;
  /** Decodes the file as UTF-8. */
  readText: () => Promise<string>;
}

export interface FilePicker {
  /** Opens the system's file picker. Resolves to `null` if the user cancels. */
  pickFile: () => Promise<PickedFile | null>;
}
