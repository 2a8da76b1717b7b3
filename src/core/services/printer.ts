/** `width` and `height` are the paper size in points. */
export interface PrintDocument {
  html: string;
  width: number;
  height: number;
}

export interface Printer {
  /** Opens the system's print dialog. Resolves when the user prints or cancels. */
  printDocument(document: PrintDocument): Promise<void>;
  /** Renders a PDF named `fileName` and opens the system's share sheet. */
  sharePdf(document: PrintDocument, fileName: string): Promise<void>;
  /** Reads a bundled font, which a document must inline because it cannot refer to files. */
  readFontBase64(fontAsset: number): Promise<string>;
}
