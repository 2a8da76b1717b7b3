import { useEffect } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import { Dialog } from '@/core/ui/Dialog';
import { DrawingChoice } from '@/features/coloring/DrawingChoice';
import type { Operation } from '@/features/coloring/operations';

import type { Sheet } from './documentHtml';

export type ExportVersion = 'blank' | 'colored';

type VersionRequest = { sample: Sheet; resolve: (version: ExportVersion | null) => void };

const NO_OPERATIONS: Operation[] = [];
const useVersionRequest = create<{ request: VersionRequest | null }>(() => ({ request: null }));

function answerRequest(version: ExportVersion | null): void {
  useVersionRequest.getState().request?.resolve(version);
  useVersionRequest.setState({ request: null });
}

/** Shows `sample` both ways. Resolves to null when the parent closes the dialog. */
export function requestExportVersion(sample: Sheet): Promise<ExportVersion | null> {
  answerRequest(null);
  return new Promise((resolve) => useVersionRequest.setState({ request: { sample, resolve } }));
}

export function ExportDialogHost() {
  const request = useVersionRequest((state) => state.request);
  // The request holds a child's picture, which the next account must not see.
  useEffect(() => () => answerRequest(null), []);
  if (!request) return null;
  const { page, operations } = request.sample;
  return (
    <Dialog title="Blank or colored?" onClose={() => answerRequest(null)}>
      <View className="flex-row gap-3">
        <DrawingChoice
          label="Blank"
          page={page}
          operations={NO_OPERATIONS}
          onPress={() => answerRequest('blank')}
        />
        <DrawingChoice
          label="Colored"
          page={page}
          operations={operations}
          onPress={() => answerRequest('colored')}
        />
      </View>
    </Dialog>
  );
}
