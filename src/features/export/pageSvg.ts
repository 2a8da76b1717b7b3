import {
  buildStrokePathData,
  FILL_OUTLINE_WIDTH,
  getPaintColor,
  getRegionIndex,
  INK_COLOR,
  type Operation,
} from '@/features/coloring/operations';
import type { PageDocument } from '@/features/coloring/pageDocument';

import { escapeHtml } from './escapeHtml';

type Options = {
  /** Makes element ids unique among the pictures of one HTML document. */
  idPrefix: string;
  /** Turns the picture a quarter clockwise. */
  isRotated: boolean;
};

function buildRegionDefinitions(page: PageDocument, operations: Operation[], idPrefix: string) {
  const usedIndexes = new Set(operations.map(getRegionIndex));
  return page.regions.flatMap(({ path }, index) => {
    if (!usedIndexes.has(index)) return [];
    const id = `${idPrefix}-region-${index}`;
    return (
      `<path id="${id}" d="${escapeHtml(path)}" fill-rule="evenodd" clip-rule="evenodd"/>` +
      `<clipPath id="${id}-clip"><use href="#${id}"/></clipPath>`
    );
  });
}

function buildOperationElement(operation: Operation, idPrefix: string): string {
  const color = escapeHtml(getPaintColor(operation));
  const regionIndex = getRegionIndex(operation);
  const regionId = `${idPrefix}-region-${regionIndex}`;
  if (operation.kind === 'fill') {
    return `<use href="#${regionId}" fill="${color}" stroke="${color}" stroke-width="${FILL_OUTLINE_WIDTH}"/>`;
  }
  const clip = regionIndex === undefined ? '' : ` clip-path="url(#${regionId}-clip)"`;
  const pathData = buildStrokePathData(operation.points);
  return `<path d="${pathData}" stroke="${color}" stroke-width="${operation.width}"${clip}/>`;
}

/** Returns the page and its coloring as inline vector markup that refers to no file. */
export function buildPageSvg(
  page: PageDocument,
  operations: Operation[],
  { idPrefix, isRotated }: Options,
): string {
  const { width, height } = page;
  const viewBox = isRotated ? `0 0 ${height} ${width}` : `0 0 ${width} ${height}`;
  const transform = isRotated ? ` transform="translate(${height} 0) rotate(90)"` : '';
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"><defs>`,
    `<clipPath id="${idPrefix}-paper"><rect width="${width}" height="${height}"/></clipPath>`,
    ...buildRegionDefinitions(page, operations, idPrefix),
    `</defs><g${transform}>`,
    `<g clip-path="url(#${idPrefix}-paper)" fill="none" stroke-linecap="round" stroke-linejoin="round">`,
    ...operations.map((operation) => buildOperationElement(operation, idPrefix)),
    `</g><path d="${escapeHtml(page.lineArt)}" fill="${INK_COLOR}" fill-rule="evenodd"/>`,
    '</g></svg>',
  ].join('');
}
