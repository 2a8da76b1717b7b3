import { getRegionIndex, type Operation } from './operations';
import type { PageDocument } from './pageDocument';

/** Less than all, because some things are meant to be white. */
const COMPLETE_FRACTION = 0.8;
/** A page with fewer colored regions took only a tap or two. */
const MIN_COLORED_REGION_COUNT = 4;

type Regions = PageDocument['regions'];

/** The length of a region's path data grows with its outline, so slivers count for little. */
function sumOutlineLengths(regions: Regions): number {
  return regions.reduce((sum, region) => sum + region.path.length, 0);
}

export function isPageComplete(regions: Regions, operations: readonly Operation[]): boolean {
  const coloredIndexes = new Set(operations.map(getRegionIndex));
  const coloredRegions = regions.filter((_, index) => coloredIndexes.has(index));
  return (
    coloredRegions.length >= MIN_COLORED_REGION_COUNT &&
    sumOutlineLengths(coloredRegions) >= sumOutlineLengths(regions) * COMPLETE_FRACTION
  );
}
