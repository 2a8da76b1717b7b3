export const SWATCH_GROUPS = ['rainbow', 'skin', 'hair'] as const;
export type SwatchGroup = (typeof SWATCH_GROUPS)[number];
export type Swatch = { name: string; color: string; group: SwatchGroup };

const COLORS_BY_GROUP: Record<SwatchGroup, Record<string, string>> = {
  rainbow: {
    'Cherry red': '#E8363C',
    Tangerine: '#FF8A2B',
    'Sunshine yellow': '#FFD92E',
    'Lime green': '#A5DE4B',
    'Grass green': '#35B558',
    'Forest green': '#17754A',
    Mint: '#A4EBCF',
    Turquoise: '#1FC2C2',
    'Sky blue': '#8AD4FA',
    'Ocean blue': '#2B86EB',
    'Midnight blue': '#253A8E',
    Grape: '#8345CF',
    Lavender: '#C7ADF7',
    'Berry pink': '#EE3F92',
    'Bubblegum pink': '#FFADCB',
    'Elephant gray': '#8A929E',
    'Snow white': '#FFFFFF',
  },
  skin: {
    'Skin tone 1, lightest': '#FFEBDD',
    'Skin tone 2': '#FBD6BD',
    'Skin tone 3': '#F2C49B',
    'Skin tone 4': '#E3AE80',
    'Skin tone 5': '#D09A68',
    'Skin tone 6': '#BB7F50',
    'Skin tone 7': '#A0663C',
    'Skin tone 8': '#84502F',
    'Skin tone 9': '#683E26',
    'Skin tone 10, deepest': '#4B2D1E',
  },
  hair: {
    'Black hair': '#26222A',
    'Dark brown hair': '#422F26',
    'Chestnut hair': '#744526',
    'Auburn hair': '#96391F',
    'Ginger hair': '#D6702D',
    'Golden hair': '#DFAE4C',
    'Blond hair': '#F5E0A0',
    'Silver hair': '#CBCDD4',
  },
};

export const SWATCHES: readonly Swatch[] = SWATCH_GROUPS.flatMap((group) =>
  Object.entries(COLORS_BY_GROUP[group]).map(([name, color]) => ({ name, color, group })),
);

export const DEFAULT_COLOR = SWATCHES[0]!.color;

export function getGroupSwatches(group: SwatchGroup): Swatch[] {
  return SWATCHES.filter((swatch) => swatch.group === group);
}

/** Whether a dark mark reads better on `color` than a white one, by ITU-R BT.601 luma. */
export function isLightColor(color: string): boolean {
  const readChannel = (offset: number) => parseInt(color.slice(offset, offset + 2), 16);
  return 0.299 * readChannel(1) + 0.587 * readChannel(3) + 0.114 * readChannel(5) > 150;
}
