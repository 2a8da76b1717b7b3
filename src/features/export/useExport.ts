import { getLocales } from 'expo-localization';
import { useState } from 'react';

import { useIsOnline } from '@/core/connectivity/connectivityStore';
import type { Printer } from '@/core/services/printer';
import { useServices } from '@/core/services/services';
import { fontAssets } from '@/core/ui/fonts';
import { showToast } from '@/core/ui/toast';
import { useDeviceCopies } from '@/features/creations/deviceCopies';
import type { Creation } from '@/features/creations/types';
import { requireParent } from '@/features/parent-gate/gateStore';

import { buildDocumentHtml, type PrintFonts, type Sheet } from './documentHtml';
import { requestExportVersion } from './ExportDialogHost';
import { buildPdfFileName } from './fileName';
import { loadSheets } from './loadSheets';
import { selectPaper } from './paper';

/** Keeps the HTML, about 100 KB a sheet, within what the system's web view renders quickly. */
const MAX_SHEET_COUNT = 100;

type Destination = 'pdf' | 'printer';

async function loadFonts(printer: Printer): Promise<PrintFonts> {
  return {
    heading: await printer.readFontBase64(fontAssets.Fredoka_600SemiBold),
    body: await printer.readFontBase64(fontAssets.Mali_500Medium),
  };
}

/** Asks only when something is colored. Resolves to null when the parent cancels. */
async function applyVersionChoice(sheets: Sheet[]): Promise<Sheet[] | null> {
  const coloredSheet = sheets.find((sheet) => sheet.operations.length > 0);
  const version = coloredSheet ? await requestExportVersion(coloredSheet) : 'blank';
  if (version === null) return null;
  return version === 'colored' ? sheets : sheets.map((sheet) => ({ ...sheet, operations: [] }));
}

function getDocumentTitle([first, ...others]: Creation[]): string {
  return first && others.length === 0 ? first.title : 'Crayonberry pages';
}

/** Shares or prints ready creations as one document, behind the parent gate. */
export function useExport() {
  const { printer } = useServices();
  const deviceCopies = useDeviceCopies();
  const isOnline = useIsOnline();
  const [activeDestination, setActiveDestination] = useState<Destination | null>(null);

  async function sendDocument(creations: Creation[], destination: Destination) {
    const sheetLists = await Promise.all(creations.map((item) => loadSheets(deviceCopies, item)));
    const sheets = await applyVersionChoice(sheetLists.flat());
    if (!sheets) return;
    const title = getDocumentTitle(creations);
    const paper = selectPaper(getLocales()[0].regionCode);
    const fonts = sheets.some((sheet) => sheet.story) ? await loadFonts(printer) : undefined;
    const html = buildDocumentHtml({ title, sheets, paper, fonts });
    const document = { html, width: paper.width, height: paper.height };
    if (destination === 'printer') await printer.printDocument(document);
    else await printer.sharePdf(document, buildPdfFileName(title));
  }

  async function runExport(creations: Creation[], destination: Destination) {
    if (activeDestination) return;
    if (creations.flatMap((creation) => creation.pages).length > MAX_SHEET_COUNT) {
      return showToast(`One PDF holds up to ${MAX_SHEET_COUNT} pages. Please choose fewer.`);
    }
    if (!(await requireParent())) return;
    setActiveDestination(destination);
    try {
      await sendDocument(creations, destination);
    } catch {
      showToast(
        isOnline
          ? 'We couldn’t make the PDF. Please try again.'
          : 'We couldn’t make the PDF. Some pages may need a connection to download first.',
      );
    } finally {
      setActiveDestination(null);
    }
  }

  return {
    exportPdf: (creations: Creation[]) => runExport(creations, 'pdf'),
    printCreations: (creations: Creation[]) => runExport(creations, 'printer'),
    isBusy: activeDestination !== null,
    activeDestination,
  };
}
