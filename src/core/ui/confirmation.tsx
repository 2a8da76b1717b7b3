import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import type { ArtworkName } from './artworkSources';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  artwork?: ArtworkName;
  isDestructive?: boolean;
}

interface ConfirmationRequest extends ConfirmationOptions {
  resolve: (isConfirmed: boolean) => void;
}

const useConfirmation = create<{ request: ConfirmationRequest | null }>(() => ({ request: null }));

function answerConfirmation(isConfirmed: boolean): void {
  useConfirmation.getState().request?.resolve(isConfirmed);
  useConfirmation.setState({ request: null });
}

export function requestConfirmation(options: ConfirmationOptions): Promise<boolean> {
  answerConfirmation(false);
  return new Promise((resolve) => useConfirmation.setState({ request: { ...options, resolve } }));
}

export function ConfirmationHost() {
  const request = useConfirmation((state) => state.request);
  // A request must not outlive the session that made it.
  useEffect(() => () => answerConfirmation(false), []);
  if (!request) return null;
  const cancelRequest = () => answerConfirmation(false);
  return (
    <Dialog
      title={request.title}
      message={request.message}
      artwork={request.artwork}
      onClose={cancelRequest}
    >
      <View className="gap-2">
        <Button
          label={request.confirmLabel}
          variant={request.isDestructive ? 'danger' : 'primary'}
          onPress={() => answerConfirmation(true)}
        />
        <Button label={request.cancelLabel ?? 'Cancel'} variant="outline" onPress={cancelRequest} />
      </View>
    </Dialog>
  );
}
