/** Sizes are in PostScript points, 72 to the inch. */
export type Paper = { name: 'A4' | 'Letter'; width: number; height: number };

export const A4: Paper = { name: 'A4', width: 595, height: 842 };
export const LETTER: Paper = { name: 'Letter', width: 612, height: 792 };

/** The territories whose `paperSize` is US-Letter in Unicode CLDR's supplemental data. */
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

export function selectPaper(regionCode: string | null | undefined): Paper {
  return regionCode && LETTER_REGION_CODES.includes(regionCode) ? LETTER : A4;
}
