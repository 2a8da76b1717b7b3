import { useEffect, useState } from 'react';

import { usePromptReview, type StoryRequestInput } from '../queries';
import { validatePromptLength } from './promptRules';

/** The pause in typing after which an idea is checked. */
export const REVIEW_DEBOUNCE_MS = 600;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedText(text), REVIEW_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [text]);
  return debouncedText;
}

/** The review of the prompt as it was at the last pause in typing. */
export function useLiveReview(request: StoryRequestInput) {
  const prompt = request.prompt ?? '';
  const checkedPrompt = useDebouncedText(prompt);
  const isCheckable = validatePromptLength(checkedPrompt) === undefined;
  const query = usePromptReview({ ...request, prompt: checkedPrompt }, isCheckable);
  const isValid = validatePromptLength(prompt) === undefined;
  const isUnavailable = isValid && (query.isError || query.isPaused);
  return {
    review: isValid && isCheckable && !isUnavailable ? query.data : undefined,
    /** Whether `review` describes the prompt as it is now. */
    isCurrent: prompt === checkedPrompt && !query.isPlaceholderData,
    isChecking: isValid && (prompt !== checkedPrompt || query.isFetching),
    isUnavailable,
  };
}

export type LiveReview = ReturnType<typeof useLiveReview>;
