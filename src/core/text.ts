/** The length that the server validates: Unicode code points, after trimming. */
export function countCharacters(text: string): number {
  return [...text.trim()].length;
}

/** "1 page", "3 stories". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** "January 10, 2027". */
export function formatDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString('en-US', { dateStyle: 'long' });
}
