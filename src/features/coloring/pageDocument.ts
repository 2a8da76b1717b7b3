import { z } from 'zod';

import type { Size } from '@/core/geometry';

/** The page format that the server writes. Both kinds of path use the even-odd fill rule. */
export const pageDocumentSchema = z.object({
  version: z.literal(1),
  width: z.number().positive(),
  height: z.number().positive(),
  lineArt: z.string(),
  regions: z.array(z.object({ path: z.string() })),
});

export type PageDocument = z.infer<typeof pageDocumentSchema>;

/** A page to draw on. Without `lineArt` and `regions` it is blank paper. */
export type DrawablePage = Size & Partial<Pick<PageDocument, 'lineArt' | 'regions'>>;
