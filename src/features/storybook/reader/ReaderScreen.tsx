import { Redirect, router, useLocalSearchParams } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Palette from 'lucide-react-native/icons/palette';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Share from 'lucide-react-native/icons/share';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import type { Size } from '@/core/geometry';
import { useStoredValue } from '@/core/storage/storedValues';
import { Button } from '@/core/ui/Button';
import { IconButton } from '@/core/ui/IconButton';
import { Screen } from '@/core/ui/Screen';
import { MissingCreation } from '@/features/creations/MissingCreation';
import { useCreation } from '@/features/creations/queries';
import { getColoringHref, getCreationHref } from '@/features/creations/routes';
import type { Creation, CreationPage } from '@/features/creations/types';
import { useDeleteAndLeave } from '@/features/creations/useConfirmedDelete';
import { useExport } from '@/features/export/useExport';
import { useChildScreen } from '@/features/parent-gate/useChildScreen';

import { BookPage } from './BookPage';
import { ClosingPage } from './ClosingPage';
import { Pager, type PagerHandle } from './Pager';

const pageIndexSchema = z.number().int().nonnegative();

function BookReader({ book, onDelete }: { book: Creation; onDelete: () => void }) {
  const [bookmarkIndex = 0, storeBookmark] = useStoredValue(`bookmark:${book.id}`, pageIndexSchema);
  const [pageIndex, setPageIndex] = useState(bookmarkIndex);
  const pager = useRef<PagerHandle>(null);
  const { exportPdf, printCreations, isBusy, activeDestination } = useExport();
  const { pages } = book;
  // The closing page follows the last story page, so it has no entry in `pages`.
  const currentPage = pages[pageIndex];

  const colorPage = ({ pageRef }: CreationPage) =>
    router.navigate(getColoringHref(book.id, pageRef));
  const turnToPage = (index: number) => pager.current?.scrollToPage(index);

  function changePage(index: number) {
    setPageIndex(index);
    // A finished book opens at its beginning again.
    storeBookmark(index < pages.length ? index : undefined);
  }

  function renderPage(index: number, size: Size) {
    const page = pages[index];
    return page ? (
      <BookPage
        book={book}
        page={page}
        pageNumber={index + 1}
        size={size}
        onColor={() => colorPage(page)}
      />
    ) : (
      <ClosingPage
        isPrinting={activeDestination === 'printer'}
        onPrint={() => void printCreations([book])}
        onDelete={onDelete}
      />
    );
  }

  const header = {
    title: book.title,
    subtitle: `Page ${Math.min(pageIndex + 1, pages.length)} of ${pages.length}`,
    action: (
      <IconButton
        icon={Share}
        accessibilityLabel="Export PDF"
        isDisabled={isBusy}
        onPress={() => void exportPdf([book])}
      />
    ),
  };
  const footer = (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon={ArrowLeft}
        accessibilityLabel="Previous page"
        color="accent"
        isDisabled={pageIndex === 0}
        onPress={() => turnToPage(pageIndex - 1)}
      />
      <Button
        label={currentPage ? 'Color' : 'Read again'}
        icon={currentPage ? Palette : RotateCcw}
        className="flex-1"
        onPress={() => (currentPage ? colorPage(currentPage) : turnToPage(0))}
      />
      <IconButton
        icon={ArrowRight}
        accessibilityLabel="Next page"
        color="accent"
        isDisabled={!currentPage}
        onPress={() => turnToPage(pageIndex + 1)}
      />
    </View>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <Pager
        ref={pager}
        pageCount={pages.length + 1}
        pageIndex={pageIndex}
        onPageChange={changePage}
        renderPage={renderPage}
      />
    </Screen>
  );
}

export function ReaderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { creation, isLoading } = useCreation(id);
  const { deleteAndLeave, isDeleting } = useDeleteAndLeave();
  useChildScreen();

  if (!creation) {
    return (
      <Screen header={{ title: 'Storybook' }}>
        {!isDeleting && <MissingCreation isLoading={isLoading} />}
      </Screen>
    );
  }
  if (creation.type !== 'storyBook' || creation.status !== 'ready') {
    return <Redirect href={getCreationHref(creation)} />;
  }
  return <BookReader book={creation} onDelete={() => void deleteAndLeave(creation)} />;
}
