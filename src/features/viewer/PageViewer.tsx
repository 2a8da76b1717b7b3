import { router } from 'expo-router';
import Palette from 'lucide-react-native/icons/palette';
import Printer from 'lucide-react-native/icons/printer';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { View } from 'react-native';

import type { Size } from '@/core/geometry';
import { Button } from '@/core/ui/Button';
import type { HeaderProps } from '@/core/ui/Header';
import { Screen } from '@/core/ui/Screen';
import { shadows } from '@/core/ui/theme';
import { ActionButton } from '@/features/creations/ActionButton';
import { PagePicture } from '@/features/creations/PagePicture';
import { getColoringHref } from '@/features/creations/routes';
import type { Creation, CreationPage } from '@/features/creations/types';
import { useExport } from '@/features/export/useExport';

import { RegenerateDialog } from './RegenerateDialog';

interface PageProps {
  creation: Creation;
  page: CreationPage;
}

/** The page as a sheet of paper, as large as its parent allows. */
function Paper({ creation, page }: PageProps) {
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const scale = Math.min(area.width / page.width, area.height / page.height);
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={(event) => setArea(event.nativeEvent.layout)}
    >
      <View
        className="absolute rounded-tool bg-white p-1.5"
        style={{ width: page.width * scale, height: page.height * scale, boxShadow: shadows.panel }}
      >
        <PagePicture creation={creation} page={page} accessibilityLabel="Coloring page line art" />
      </View>
    </View>
  );
}

interface PageViewerProps extends PageProps {
  header: HeaderProps;
  onDelete: () => void;
}

export function PageViewer({ creation, page, header, onDelete }: PageViewerProps) {
  const { exportPdf, printCreations, activeDestination } = useExport();
  const [isRegenerating, setIsRegenerating] = useState(false);

  const footer = (
    <>
      <View className="flex-row gap-2">
        <Button
          label="Color"
          icon={Palette}
          className="flex-1"
          onPress={() => router.navigate(getColoringHref(creation.id, page.pageRef))}
        />
        <Button
          label="Print"
          icon={Printer}
          variant="secondary"
          className="flex-1"
          isLoading={activeDestination === 'printer'}
          onPress={() => void printCreations([creation])}
        />
      </View>
      <View className="-mb-1.5 flex-row">
        <ActionButton
          label="Export PDF"
          icon={Share}
          isLoading={activeDestination === 'pdf'}
          onPress={() => void exportPdf([creation])}
        />
        <ActionButton label="Regenerate" icon={RefreshCw} onPress={() => setIsRegenerating(true)} />
        <ActionButton label="Delete" icon={Trash2} onPress={onDelete} />
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <Paper creation={creation} page={page} />
      {isRegenerating && (
        <RegenerateDialog creation={creation} onClose={() => setIsRegenerating(false)} />
      )}
    </Screen>
  );
}
