import { Pressable, View } from 'react-native';

import type { Size } from '@/core/geometry';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';
import { PagePicture } from '@/features/creations/PagePicture';
import type { Creation, CreationPage } from '@/features/creations/types';

import { ScrollingSheet } from './ScrollingSheet';

/** Younger readers get larger type, and their shorter text leaves more of the height to the picture. */
const LEVEL_STYLES = {
  simple: { fontSizes: { compact: 22, phone: 24, tablet: 26 }, pictureHeightFraction: 0.64 },
  medium: { fontSizes: { compact: 20, phone: 22, tablet: 26 }, pictureHeightFraction: 0.54 },
  detailed: { fontSizes: { compact: 20, phone: 20, tablet: 24 }, pictureHeightFraction: 0.44 },
};
const PAGE_PADDING = 12;

interface BookPageProps {
  book: Creation;
  page: CreationPage;
  pageNumber: number;
  size: Size;
  onColor: () => void;
}

/** The illustration above its text, or beside it on a wide screen. Long text scrolls. */
export function BookPage({ book, page, pageNumber, size, onColor }: BookPageProps) {
  const { isTablet, isCompact } = useLayout();
  const style = LEVEL_STYLES[book.detailLevel];
  const fontSize = style.fontSizes[isTablet ? 'tablet' : isCompact ? 'compact' : 'phone'];
  const isWide = size.width > size.height * 1.2;
  const maxPictureSize = isWide
    ? Math.min(size.height, size.width / 2)
    : Math.min(
        size.width,
        size.height * (style.pictureHeightFraction + (isTablet ? 0.12 : 0)) + PAGE_PADDING,
      );
  const pictureSize = maxPictureSize - 2 * PAGE_PADDING;

  return (
    <ScrollingSheet
      height={size.height}
      contentContainerStyle={{
        flexGrow: 1,
        flexDirection: isWide ? 'row' : 'column',
        alignItems: 'center',
        padding: PAGE_PADDING,
      }}
    >
      <Pressable
        role="button"
        aria-label={`Color the picture on page ${pageNumber}`}
        onPress={onColor}
        className="active:opacity-75"
        style={{ width: pictureSize, height: pictureSize }}
      >
        <PagePicture creation={book} page={page} />
      </Pressable>
      <View
        className={`justify-center self-stretch px-2 py-2 ${isWide ? 'flex-1' : 'grow'} ${isTablet ? 'px-8' : ''}`}
      >
        <Text
          variant="body"
          className={book.detailLevel === 'simple' ? 'text-center' : ''}
          style={{ fontSize, lineHeight: fontSize * 1.45 }}
        >
          {page.text}
        </Text>
      </View>
    </ScrollingSheet>
  );
}
