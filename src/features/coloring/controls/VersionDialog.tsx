import { View } from 'react-native';

import { Dialog } from '@/core/ui/Dialog';

import { DrawingChoice } from '../DrawingChoice';
import type { Operation } from '../operations';
import type { PageDocument } from '../pageDocument';

interface VersionDialogProps {
  title: string;
  message: string;
  page: PageDocument;
  currentOperations: readonly Operation[];
  otherOperations: readonly Operation[];
  otherLabel: string;
  onChooseOther: () => void;
  onClose: () => void;
}

/** A choice between two pictures, so that it needs no reading. */
export function VersionDialog(props: VersionDialogProps) {
  const { title, message, page, onClose } = props;
  return (
    <Dialog title={title} message={message} onClose={onClose}>
      <View className="flex-row gap-3">
        <DrawingChoice
          label="Keep this one"
          page={page}
          operations={props.currentOperations}
          onPress={onClose}
        />
        <DrawingChoice
          label={props.otherLabel}
          page={page}
          operations={props.otherOperations}
          onPress={() => {
            props.onChooseOther();
            onClose();
          }}
        />
      </View>
    </Dialog>
  );
}
