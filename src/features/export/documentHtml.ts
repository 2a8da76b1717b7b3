import type { Operation } from '@/features/coloring/operations';
import type { PageDocument } from '@/features/coloring/pageDocument';

import { escapeHtml } from './escapeHtml';
import { buildPageSvg } from './pageSvg';
import type { Paper } from './paper';

export type Sheet = {
  page: PageDocument;
  operations: Operation[];
  /** Printed above the picture, on the first sheet of a book. */
  title?: string | null;
  /** Printed under the picture, on every sheet of a book. */
  story?: { text: string; pageNumber: number; fontSize: number };
};

/** TrueType files in base64. */
export type PrintFonts = { heading: string; body: string };

export type PrintDocument = { title: string; sheets: Sheet[]; paper: Paper; fonts?: PrintFonts };

/** Points. Home printers cannot reach the outer 6 mm. */
const SHEET_MARGIN = 28;
/** Points by which a sheet falls short of the paper, so that rounding never adds a blank page. */
const HEIGHT_ALLOWANCE = 6;
/** Smaller text runs to many lines, which read better from a straight left edge. */
const MIN_CENTERED_FONT_SIZE = 19;

/** Returns one font size in points for a whole book, from its longest page. */
export function selectStoryFontSize(pageTexts: string[]): number {
  const longestLength = Math.max(...pageTexts.map((text) => text.length));
  if (longestLength <= 140) return 24;
  if (longestLength <= 320) return 19;
  if (longestLength <= 600) return 15;
  if (longestLength <= 900) return 13;
  return 11;
}

function selectTitleFontSize(title: string): number {
  return title.length <= 60 ? 28 : 20;
}

function buildFontFace(family: string, base64: string): string {
  return `@font-face { font-family: ${family}; font-display: swap; src: url(data:font/ttf;base64,${base64}); }`;
}

/**
 * The iOS and Android print engines lay a page out at different widths, so a sheet takes the whole
 * width and derives its height from it. The picture shrinks to leave room for the text.
 */
function buildStyles(paper: Paper, fonts: PrintFonts | undefined): string {
  const marginPercent = ((100 * SHEET_MARGIN) / paper.width).toFixed(2);
  return `
    ${fonts ? buildFontFace('StoryHeading', fonts.heading) : ''}
    ${fonts ? buildFontFace('StoryBody', fonts.body) : ''}
    @page { size: ${paper.width}pt ${paper.height}pt; margin: 0; }
    * { margin: 0; box-sizing: border-box; }
    body { color: black; text-align: center; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
    .sheet { position: relative; aspect-ratio: ${paper.width} / ${paper.height - HEIGHT_ALLOWANCE}; break-inside: avoid; }
    .sheet + .sheet { break-before: page; }
    .content { position: absolute; inset: 0; padding: ${marginPercent}%; display: flex; flex-direction: column; justify-content: center; }
    .picture { position: relative; flex: 1 1 0; min-height: 0; }
    .story .picture { flex: 0 1 auto; aspect-ratio: 1; }
    svg { position: absolute; inset: 0; width: 100%; height: 100%; }
    h1 { font: 1em/1.15 StoryHeading, sans-serif; padding: 0 3% 14pt; }
    p { font-family: StoryBody, sans-serif; line-height: 1.35; padding: 16pt 2% 18pt; white-space: pre-line; }
    footer { position: absolute; inset: auto 0 3%; font: 11pt StoryHeading, sans-serif; }`;
}

function buildStoryHtml({ text, pageNumber, fontSize }: NonNullable<Sheet['story']>): string {
  const alignment = fontSize >= MIN_CENTERED_FONT_SIZE ? 'center' : 'left';
  const style = `font-size: ${fontSize}pt; text-align: ${alignment}`;
  return `<p style="${style}">${escapeHtml(text)}</p><footer>${pageNumber}</footer>`;
}

function buildSheetHtml({ page, operations, title, story }: Sheet, index: number): string {
  const isRotated = !story && page.width > page.height;
  const svg = buildPageSvg(page, operations, { idPrefix: `sheet-${index}`, isRotated });
  return [
    `<section class="sheet${story ? ' story' : ''}"><div class="content">`,
    title ? `<h1 style="font-size: ${selectTitleFontSize(title)}pt">${escapeHtml(title)}</h1>` : '',
    `<div class="picture">${svg}</div>`,
    story ? buildStoryHtml(story) : '',
    '</div></section>',
  ].join('');
}

/** Returns self-contained HTML that prints as exactly one page for each sheet. */
export function buildDocumentHtml({ title, sheets, paper, fonts }: PrintDocument): string {
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${escapeHtml(title)}</title><style>${buildStyles(paper, fonts)}</style></head><body>`,
    ...sheets.map(buildSheetHtml),
    '</body></html>',
  ].join('');
}
