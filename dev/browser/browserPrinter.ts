import { Asset } from 'expo-asset';

import type { Printer, PrintDocument } from '@/core/services/printer';

const FRAME_ID = 'print-frame';

/** Opens the browser's print dialog, which can also save a PDF. */
async function printInFrame({ html }: PrintDocument): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, srcdoc: html });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  await frame.contentDocument?.fonts.ready;
  frame.contentWindow?.print();
}

async function readFontBase64(fontAsset: number): Promise<string> {
  const response = await fetch(Asset.fromModule(fontAsset).uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
}

export const browserPrinter: Printer = {
  printDocument: printInFrame,
  sharePdf: printInFrame,
  readFontBase64,
};
