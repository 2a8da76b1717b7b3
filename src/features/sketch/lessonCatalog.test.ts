import { readdirSync } from 'node:fs';

import { Skia } from '@shopify/react-native-skia';

import { DIFFICULTIES, LESSON_LINE_WIDTH, LESSON_PAGE } from './lesson';
import { LESSONS } from './lessonCatalog';
import { samplePath } from './useStrokeAnimation';

const MAX_HINT_LENGTH = 60;

test('the catalog lists every lesson file once, under its file name', () => {
  const fileNames = readdirSync(`${__dirname}/lessons`);
  expect(LESSONS.map((lesson) => `${lesson.id}.json`).sort()).toEqual(fileNames.sort());
});

test.each(DIFFICULTIES)('difficulty %d has at least eight lessons', (difficulty) => {
  const lessons = LESSONS.filter((lesson) => lesson.difficulty === difficulty);
  expect(lessons.length).toBeGreaterThanOrEqual(8);
});

test('the next lesson is never an easier one', () => {
  const difficulties = LESSONS.map((lesson) => lesson.difficulty);
  expect(difficulties).toEqual([...difficulties].sort());
});

test('every stroke has a length and stays on the paper', () => {
  const isOnPaper = ({ x, y }) =>
    Math.min(x, y, LESSON_PAGE.width - x, LESSON_PAGE.height - y) >= LESSON_LINE_WIDTH;
  const invalidHints = LESSONS.flatMap((lesson) => lesson.strokes)
    .filter(({ path }) => {
      const points = samplePath(path);
      return points.length < 2 || !points.every(isOnPaper);
    })
    .map((stroke) => stroke.hint);
  expect(invalidHints).toEqual([]);
});

test('every fill is valid path data', () => {
  const fills = LESSONS.flatMap((lesson) => lesson.fills);
  expect(fills.filter(({ path }) => !Skia.Path.MakeFromSVGString(path))).toEqual([]);
});

test('every hint fits beside the example on a small phone', () => {
  const hints = LESSONS.flatMap((lesson) => lesson.strokes.map((stroke) => stroke.hint));
  expect(hints.filter((hint) => hint.length > MAX_HINT_LENGTH)).toEqual([]);
});

test('the pencil passes from one subpath to the next without crossing the gap', () => {
  const points = samplePath('M0 0H40M0 100H40');
  expect([...new Set(points.map((point) => point.y))]).toEqual([0, 100]);
});
