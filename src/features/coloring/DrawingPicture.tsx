import { Image } from 'expo-image';
import { useMemo } from 'react';

import type { Operation } from './operations';
import type { DrawablePage } from './pageDocument';
import { renderPageDataUri } from './rendering/drawing';

const LONG_SIDE_PIXELS = 640;

interface DrawingPictureProps {
  page: DrawablePage;
  operations: readonly Operation[];
  /** Omitted when a surrounding control has the label. */
  accessibilityLabel?: string;
}

/** A small still picture of a drawing. It fills its parent. */
export function DrawingPicture({ page, operations, accessibilityLabel }: DrawingPictureProps) {
  const uri = useMemo(
    () => renderPageDataUri(page, operations, LONG_SIDE_PIXELS),
    [page, operations],
  );
  return (
    <Image
      source={{ uri }}
      contentFit="contain"
      cachePolicy="none"
      accessible={accessibilityLabel !== undefined}
      alt={accessibilityLabel ?? ''}
      style={{ width: '100%', height: '100%' }}
    />
  );
}
