// Converts the icons listed in props.csv to illustration assets.
// Usage: node scripts/artwork/importProps.mjs [ID...]
// Props that props.csv does not list are original drawings, and this script leaves them alone.

import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { convertIcon } from './convertIcon.mjs';
import { SIZE } from './raster.mjs';

const require = createRequire(import.meta.url);
const ICON_SETS = {
  noto: require('@iconify-json/noto/icons.json'),
  fluent: require('@iconify-json/fluent-emoji-flat/icons.json'),
};
const OUTPUT_DIRECTORY = new URL('../../server/crates/illustration/assets/props/', import.meta.url);

function readManifest() {
  const text = readFileSync(new URL('props.csv', import.meta.url), 'utf8');
  const [header, ...rows] = text
    .trim()
    .split('\n')
    .map((line) => line.split(','));
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}

function getIcon(source, id) {
  const { icons, aliases, width, height } = ICON_SETS[source];
  return { width, height, ...(icons[id] ?? icons[aliases[id].parent]) };
}

/** The smallest legible size in page units: the more inner lines a prop has, the larger it is. */
function estimateMinSize(lineLength) {
  return Math.min(160, 10 * Math.round(6.5 + lineLength / 650));
}

function formatAsset(prop, { silhouette, lines, ink, lineLength }) {
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIZE} ${SIZE}" fill="#fff" stroke="#000" stroke-width="8" data-facing="${prop.facing}" data-habitat="${prop.habitat}" data-size="${prop.size}" data-min-size="${estimateMinSize(lineLength)}">`,
    `  <path d="${silhouette}"/>`,
    lines && `  <path d="${lines}" fill="none"/>`,
    ink && `  <path d="${ink}" fill="#000" stroke="none"/>`,
    '</svg>\n',
  ]
    .filter(Boolean)
    .join('\n');
}

const selectedIds = process.argv.slice(2);
for (const prop of readManifest()) {
  if (selectedIds.length > 0 && !selectedIds.includes(prop.id)) continue;
  const lineArt = convertIcon(getIcon(prop.source, prop.id), Number(prop.merge_threshold));
  writeFileSync(new URL(`${prop.id}.svg`, OUTPUT_DIRECTORY), formatAsset(prop, lineArt));
}
