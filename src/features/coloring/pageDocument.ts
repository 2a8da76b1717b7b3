import { z } from 'zod';

/** The page format that the server writes. Both kinds of path use the even-odd fill rule. */
export const pageDocumentSchema = z.object({
  version: z.literal(1),
  width: z.number().positive(),
  height: z.number().positive(),
  lineArt: z.string(),
  regions: z.array(z.object({ path: z.string() })),
});

export type PageDocument = z.infer<typeof pageDocumentSchema>;

export type Size = { width: number; height: number };
export type Point = { x: number; y: number };

/** A page to draw on. Without `lineArt` and `regions` it is blank paper. */
export type DrawablePage = Size & Partial<Pick<PageDocument, 'lineArt' | 'regions'>>;
