const MAX_NAME_LENGTH = 60;
const FALLBACK_NAME = 'Crayonberry';

/** Returns a PDF file name that is valid on iOS, on Android and in a mail attachment. */
export function buildPdfFileName(title: string): string {
  const safeTitle = title.replace(/[^\p{L}\p{M}\p{N}'’-]+/gu, ' ');
  const name = [...safeTitle.trim()].slice(0, MAX_NAME_LENGTH).join('').trim();
  return `${name || FALLBACK_NAME}.pdf`;
}
