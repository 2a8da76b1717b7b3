import type { Schemas } from '@/core/api/types';

export type Creation = Schemas['Creation'];
export type CreationPage = Creation['pages'][number];

/** Identifies one page of one creation, and so one coloring. */
export type PageId = { creationId: string; pageRef: string };
