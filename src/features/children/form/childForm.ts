import { z } from 'zod';

import type { Schemas } from '@/core/api/types';
import { countCharacters } from '@/core/text';

import type { Child } from '../queries';

export const MAX_NAME_LENGTH = 30;
export const MAX_DESCRIPTION_LENGTH = 200;

/** `id` is set once the server has the photo; `localPath` when it was picked in this form. */
const photoSchema = z.object({ id: z.string().optional(), localPath: z.string().optional() });

const nameSchema = z
  .string()
  .refine((name) => countCharacters(name) > 0, 'Please enter a name.')
  .refine(
    (name) => countCharacters(name) <= MAX_NAME_LENGTH,
    `A name can have up to ${MAX_NAME_LENGTH} characters.`,
  );

export const characterFormSchema = z.object({
  id: z.string().optional(),
  name: nameSchema,
  kind: z.custom<Schemas['CharacterKind']>(),
  description: z
    .string()
    .refine(
      (text) => countCharacters(text) <= MAX_DESCRIPTION_LENGTH,
      `Please keep it to ${MAX_DESCRIPTION_LENGTH} characters.`,
    ),
  photo: photoSchema.nullable(),
  usesPhotoCutout: z.boolean(),
});

export const childFormSchema = z.object({
  id: z.string().optional(),
  name: nameSchema,
  birthYear: z.number('Please choose a birth year.'),
  pronouns: z.custom<Schemas['Pronouns']>().nullable(),
  appearance: z.custom<Schemas['Appearance']>(),
  photo: photoSchema.nullable(),
  characters: z.array(characterFormSchema),
  removedCharacterIds: z.array(z.string()),
});

export type FormPhoto = z.infer<typeof photoSchema>;
export type CharacterForm = z.infer<typeof characterFormSchema>;
export type ChildForm = z.infer<typeof childFormSchema>;

const toFormPhoto = (id: string | null | undefined) => (id ? { id } : null);

export function createChildForm(child: Child | undefined) {
  return {
    id: child?.id,
    name: child?.name ?? '',
    birthYear: child?.birthYear,
    pronouns: child?.pronouns ?? null,
    appearance: child?.appearance ?? {
      hairStyle: 'short',
      hasGlasses: false,
      usesWheelchair: false,
    },
    photo: toFormPhoto(child?.avatarPhotoId),
    characters: (child?.characters ?? []).map(
      ({ id, name, kind, description, photoId, usesPhotoCutout }) => ({
        id,
        name,
        kind,
        description,
        usesPhotoCutout,
        photo: toFormPhoto(photoId),
      }),
    ),
    removedCharacterIds: [],
  } satisfies Partial<ChildForm>;
}
