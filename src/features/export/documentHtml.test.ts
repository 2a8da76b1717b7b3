import { createGridPage } from '@test/pageFixtures';

import { buildDocumentHtml } from './documentHtml';
import { A4 } from './paper';

const portraitPage = createGridPage(2, 2);
const landscapePage = createGridPage(2, 2, { width: 1400, height: 1000 });
const story = { text: 'Once upon a time.', pageNumber: 1, fontSize: 20 };

function buildHtml(sheet, options = {}) {
  const sheets = [{ page: portraitPage, operations: [], ...sheet }];
  return buildDocumentHtml({ title: 'Title', paper: A4, sheets, ...options });
}

test('turns a landscape picture to fill the sheet', () => {
  expect(buildHtml({ page: landscapePage })).toContain('viewBox="0 0 1000 1400"');
});

test('leaves a portrait picture upright', () => {
  expect(buildHtml({})).not.toContain('rotate');
});

test('prints markup in a title or a story as text', () => {
  const text = '<img src=x> & "more"';

  const html = buildHtml({ title: text, story: { ...story, text } }, { title: text });

  expect(html).not.toContain('<img');
  expect(html.match(/&#60;img src=x&#62; &#38; &#34;more&#34;/g)).toHaveLength(3);
});

test('a colored book refers to nothing outside its HTML', () => {
  const operations = [
    { kind: 'fill', region: 0, color: '#FF0000' },
    { kind: 'brush', color: '#00FF00', width: 9, points: [1, 2], clipRegion: 1 },
  ];

  const html = buildHtml({ operations, story }, { fonts: { heading: 'AAAA', body: 'BBBB' } });

  const references = [...html.matchAll(/(?:url\(|href="|src=")(#|data:|.)/g)].map(
    (match) => match[1],
  );
  expect(new Set(references)).toEqual(new Set(['#', 'data:']));
});

test('two sheets that color the same region index share no element id', () => {
  const sheet = { page: portraitPage, operations: [{ kind: 'fill', region: 0, color: '#FF0000' }] };

  const ids = buildHtml({}, { sheets: [sheet, sheet] }).match(/ id="[^"]+"/g);

  expect(new Set(ids).size).toBe(ids.length);
});
