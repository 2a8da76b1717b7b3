import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Images from 'lucide-react-native/icons/images';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { navigateBack } from '@/core/ui/Header';
import { IconButton } from '@/core/ui/IconButton';
import { Landscape } from '@/core/ui/Landscape';
import { useLayout } from '@/core/ui/theme';
import { showToast } from '@/core/ui/toast';
import { useDeviceCopies } from '@/features/creations/deviceCopies';
import type { Coloring } from '@/features/creations/storage/ColoringStore';
import type { PageId } from '@/features/creations/types';

import { Celebration } from './Celebration';
import { isPageComplete } from './completion';
import { ToolPanel } from './controls/ToolPanel';
import { useToolSettings } from './controls/useToolSettings';
import { VersionDialog } from './controls/VersionDialog';
import type { Operation } from './operations';
import type { PageDocument } from './pageDocument';
import { DrawingSurface } from './surface/DrawingSurface';
import { ToolButton } from './ToolButton';
import { useAutosave } from './useAutosave';
import { useDrawingHistory } from './useDrawingHistory';
import { useGatedExit } from './useGatedExit';

const NO_OPERATIONS: Operation[] = [];

interface ColoringEditorProps {
  pageId: PageId;
  page: PageDocument;
  initialColoring: Coloring;
  childAge: number | undefined;
}

export function ColoringEditor({ pageId, page, initialColoring, childAge }: ColoringEditorProps) {
  const insets = useSafeAreaInsets();
  const { gutter } = useLayout();
  const { colorings } = useDeviceCopies();
  const settings = useToolSettings(childAge);
  const history = useDrawingHistory(initialColoring.operations);
  const [replacedOperations, setReplacedOperations] = useState<readonly Operation[] | null>(
    initialColoring.replacedOperations,
  );
  const [openDialog, setOpenDialog] = useState<'startOver' | 'otherVersion' | null>(null);
  const [wasCompleteAtStart] = useState(() =>
    isPageComplete(page.regions, initialColoring.operations),
  );
  const isNewlyComplete = !wasCompleteAtStart && isPageComplete(page.regions, history.operations);
  useGatedExit(useAutosave(pageId, history.operations));

  async function swapVersions(otherOperations: readonly Operation[]) {
    try {
      await colorings.saveReplacedVersion(pageId, history.operations);
    } catch {
      return showToast('We couldn’t switch pictures. Is this device’s storage full?');
    }
    setReplacedOperations(history.operations);
    history.replace(otherOperations);
  }

  const dialogProps = {
    page,
    currentOperations: history.operations,
    onClose: () => setOpenDialog(null),
  };

  return (
    <View className="flex-1 bg-page" style={{ paddingTop: insets.top }}>
      <Landscape />
      <View className="flex-row items-center gap-2 py-1.5" style={{ paddingHorizontal: gutter }}>
        <View className="flex-1 items-start">
          <IconButton
            icon={ChevronLeft}
            accessibilityLabel="Done coloring"
            onPress={navigateBack}
          />
        </View>
        <ToolButton
          label="Undo"
          icon={Undo2}
          isDisabled={!history.canUndo}
          onPress={history.undo}
        />
        <ToolButton
          label="Redo"
          icon={Redo2}
          isDisabled={!history.canRedo}
          onPress={history.redo}
        />
        <View
          className={`flex-1 flex-row justify-end gap-1 ${replacedOperations ? 'min-w-[100px]' : ''}`}
        >
          {replacedOperations && (
            <IconButton
              icon={Images}
              color="accent"
              accessibilityLabel="Other version"
              onPress={() => setOpenDialog('otherVersion')}
            />
          )}
          <IconButton
            icon={FilePlus}
            accessibilityLabel="Start over"
            isDisabled={history.operations.length === 0}
            onPress={() => setOpenDialog('startOver')}
          />
        </View>
      </View>

      <DrawingSurface
        page={page}
        operations={history.operations}
        onOperation={history.append}
        tool={settings.tool}
        accessibilityLabel="Coloring page"
      />

      <ToolPanel settings={settings} />

      {isNewlyComplete && <Celebration />}
      {openDialog === 'startOver' && (
        <VersionDialog
          {...dialogProps}
          title="Start over?"
          message="Undo brings your colors back."
          otherLabel="Start over"
          otherOperations={NO_OPERATIONS}
          onChooseOther={() => history.replace(NO_OPERATIONS)}
        />
      )}
      {openDialog === 'otherVersion' && replacedOperations && (
        <VersionDialog
          {...dialogProps}
          title="Two versions"
          message="This page was colored on two devices. We kept both."
          otherLabel="Use this one"
          otherOperations={replacedOperations}
          onChooseOther={() => void swapVersions(replacedOperations)}
        />
      )}
    </View>
  );
}
