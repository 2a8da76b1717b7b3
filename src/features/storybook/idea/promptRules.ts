import { countCharacters, formatCount } from '@/core/text';

const MIN_PROMPT_LENGTH = 10;
export const MAX_PROMPT_LENGTH = 300;

/** The message for a prompt of the wrong length, or undefined for a valid one. */
export function validatePromptLength(prompt: string): string | undefined {
  const length = countCharacters(prompt);
  if (length < MIN_PROMPT_LENGTH) {
    return `Tell us a little more: at least ${MIN_PROMPT_LENGTH} characters.`;
  }
  if (length > MAX_PROMPT_LENGTH) {
    return `That’s ${formatCount(length - MAX_PROMPT_LENGTH, 'character')} too long.`;
  }
  return undefined;
}
