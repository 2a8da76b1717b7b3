const LESSON_PAGE_SIZE = 1000;
const SAMPLE_SPACING = 45;

const getPracticeArea = (page) => page.getByRole('img', { name: 'Practice area' });

/** Returns the points along each subpath of `pathData`, in lesson units. */
function sampleSubpaths(page, pathData) {
  return page.evaluate(
    ({ subpaths, spacing }) =>
      subpaths.map((subpath) => {
        const path = document.createElementNS('http://www.w3.org/2000/svg', 'path');
        path.setAttribute('d', subpath);
        const stepCount = Math.max(6, Math.ceil(path.getTotalLength() / spacing));
        return Array.from({ length: stepCount + 1 }, (_, index) => {
          const { x, y } = path.getPointAtLength((path.getTotalLength() * index) / stepCount);
          return { x, y };
        });
      }),
    { subpaths: pathData.match(/M[^M]+/g), spacing: SAMPLE_SPACING },
  );
}

/** Draws a lesson's stroke in the practice area. */
async function traceStroke(page, stroke) {
  const box = await getPracticeArea(page).boundingBox();
  const scale = Math.min(box.width, box.height) / LESSON_PAGE_SIZE;
  const moveTo = ({ x, y }) =>
    page.mouse.move(
      box.x + box.width / 2 + (x - LESSON_PAGE_SIZE / 2) * scale,
      box.y + box.height / 2 + (y - LESSON_PAGE_SIZE / 2) * scale,
    );
  for (const [start, ...points] of await sampleSubpaths(page, stroke.path)) {
    await moveTo(start);
    await page.mouse.down();
    for (const point of points) await moveTo(point);
    await page.mouse.up();
  }
}

module.exports = { getPracticeArea, traceStroke };
