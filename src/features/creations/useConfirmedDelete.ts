import { useState } from 'react';

import { describeError } from '@/core/api/errorMessages';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { requestConfirmation } from '@/core/ui/confirmation';
import { navigateBack } from '@/core/ui/Header';
import { showToast } from '@/core/ui/toast';
import { requireParent } from '@/features/parent-gate/gateStore';

import { getCreationNoun } from './creationText';
import { useDeleteCreations } from './queries';
import type { Creation } from './types';

function createQuestion([first, ...others]: Creation[]) {
  return first && others.length === 0
    ? {
        title: `Delete this ${getCreationNoun(first)}?`,
        message: 'It will be removed from all your devices, along with its coloring.',
      }
    : {
        title: `Delete ${others.length + 1} creations?`,
        message: 'They will be removed from all your devices, along with their coloring.',
      };
}

/** Deletes after the parent gate and a confirmation. Resolves to whether all were deleted. */
export function useConfirmedDelete() {
  const isOnline = useIsOnline();
  const { mutateAsync: deleteCreations } = useDeleteCreations();

  return async (creations: Creation[]): Promise<boolean> => {
    if (!isOnline) {
      showToast('Deleting needs a connection.');
      return false;
    }
    if (!(await requireParent())) return false;
    const question = { ...createQuestion(creations), confirmLabel: 'Delete', isDestructive: true };
    if (!(await requestConfirmation(question))) return false;
    try {
      await deleteCreations(creations.map((creation) => creation.id));
      showToast('Deleted');
      return true;
    } catch (error) {
      showToast(describeError(error));
      return false;
    }
  };
}

/** For a creation's own screen. `isDeleting` stays true while that screen closes. */
export function useDeleteAndLeave() {
  const deleteCreations = useConfirmedDelete();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAndLeave(creation: Creation) {
    setIsDeleting(true);
    if (await deleteCreations([creation])) navigateBack();
    else setIsDeleting(false);
  }

  return { deleteAndLeave, isDeleting };
}
