export interface TextFile {
  fileName: string;
  text: string;
  format: 'csv' | 'json';
}

export interface PdfDocument {
  fileName: string;
  html: string;
  /** In points. */
  page: { width: number; height: number; margin: number };
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface Files {
  /** Writes the file and resolves when the share sheet has closed. */
  shareText(file: TextFile): Promise<void>;
  sharePdf(document: PdfDocument): Promise<void>;
  /** Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking leave on the device. */
  clearTemporaryFiles(): Promise<void>;
}
