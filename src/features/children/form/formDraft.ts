import { z } from 'zod';

import { useStoredValue } from '@/core/storage/storedValues';

import { characterFormSchema, childFormSchema } from './childForm';

// A draft holds whatever was typed, so the rules of the text fields do not apply to it.
const characterDraftSchema = characterFormSchema.extend({
  name: z.string(),
  description: z.string(),
});
const formDraftSchema = z.object({
  child: childFormSchema.extend({ name: z.string(), birthYear: z.number().optional() }),
  /** The open character dialog, if the picker was opened from it. */
  character: z.object({ index: z.int(), values: characterDraftSchema }).optional(),
});

export type FormDraft = z.infer<typeof formDraftSchema>;

/** The profile form, stored while the camera or the library is open: Android may destroy the app then. */
export const useFormDraft = () => useStoredValue('childFormDraft', formDraftSchema);
