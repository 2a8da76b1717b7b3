import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

import type { Printer, PrintDocument } from '../printer';

// The document's CSS sets the margins, because this option applies on iOS only.
const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 };

async function renderPdf(document: PrintDocument): Promise<File> {
  const { uri } = await Print.printToFileAsync({ ...document, margins: NO_MARGINS });
  return new File(uri);
}

/** iOS rejects printAsync with this code when the user closes the dialog. */
const isPrintCancellation = (error: unknown) =>
  error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';

export const devicePrinter: Printer = {
  async printDocument(document) {
    const { uri } = await renderPdf(document);
    await Print.printAsync({ uri }).catch((error: unknown) => {
      if (!isPrintCancellation(error)) throw error;
    });
  },

  async sharePdf(document, fileName) {
    const pdfFile = await renderPdf(document);
    await pdfFile.move(new File(Paths.cache, fileName), { overwrite: true });
    await Sharing.shareAsync(pdfFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async readFontBase64(fontAsset) {
    // For a bundled asset this is a local copy, which needs no network.
    const { localUri, uri } = await Asset.fromModule(fontAsset).downloadAsync();
    return new File(localUri ?? uri).base64();
  },
};
