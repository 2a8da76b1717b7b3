import type { Schemas } from '@/core/api/types';

/** The server's picture of a child with this appearance, as books draw it. */
export const getPortraitPath = ({ hairStyle, hasGlasses, usesWheelchair }: Schemas['Appearance']) =>
  `/portraits?hairStyle=${hairStyle}&hasGlasses=${hasGlasses}&usesWheelchair=${usesWheelchair}`;
