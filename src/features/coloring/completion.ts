import { getRegionIndex, type Operation } from './operations';

/** Less than all, because some regions are slivers and some things are meant to be white. */
const COMPLETE_FRACTION = 0.8;
/** A page with fewer regions would be complete after a tap or two. */
const MIN_REGION_COUNT = 4;

export function isPageComplete(regionCount: number, operations: readonly Operation[]): boolean {
  const coloredRegions = new Set(operations.map(getRegionIndex));
  coloredRegions.delete(undefined);
  return regionCount >= MIN_REGION_COUNT && coloredRegions.size >= regionCount * COMPLETE_FRACTION;
}
