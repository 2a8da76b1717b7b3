import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import { ActionButton } from '@/features/creations/ActionButton';
import type { Creation } from '@/features/creations/types';
import { useConfirmedDelete } from '@/features/creations/useConfirmedDelete';
import { useExport } from '@/features/export/useExport';

interface SelectionActionsProps {
  creations: Creation[];
  onDeleted: () => void;
}

export function SelectionActions({ creations, onDeleted }: SelectionActionsProps) {
  const { exportPdf, printCreations, activeDestination } = useExport();
  const deleteCreations = useConfirmedDelete();
  const readyCreations = creations.filter((creation) => creation.status === 'ready');

  async function deleteSelection() {
    if (await deleteCreations(creations)) onDeleted();
  }

  return (
    <View className="-my-1 flex-row">
      <ActionButton
        label="Print"
        icon={Printer}
        isLoading={activeDestination === 'printer'}
        isDisabled={readyCreations.length === 0}
        onPress={() => void printCreations(readyCreations)}
      />
      <ActionButton
        label="Export PDF"
        icon={Share}
        isLoading={activeDestination === 'pdf'}
        isDisabled={readyCreations.length === 0}
        onPress={() => void exportPdf(readyCreations)}
      />
      <ActionButton
        label="Delete"
        icon={Trash2}
        isDisabled={creations.length === 0}
        onPress={() => void deleteSelection()}
      />
    </View>
  );
}
