import { useEffect, useMemo } from 'react';

import type { FileStore } from '@/core/services/fileStore';
import { useAccountFiles } from '@/core/storage/accountFiles';
import { useChildren } from '@/features/children/queries';
import { useSelectedChild } from '@/features/children/useSelectedChild';

import { GUEST_ID, PRACTICE_DIRECTORY } from './practiceFiles';

/** The selected child's practice directory. */
export function usePracticeFiles(): { ownerId: string; files: FileStore } {
  const accountFiles = useAccountFiles();
  const ownerId = useSelectedChild().child?.id ?? GUEST_ID;
  return useMemo(
    () => ({ ownerId, files: accountFiles.openDirectory(`${PRACTICE_DIRECTORY}/${ownerId}`) }),
    [accountFiles, ownerId],
  );
}

/** Deletes the practice of children whom the server no longer lists. */
export function usePracticeCleanup(): void {
  const accountFiles = useAccountFiles();
  const { data: children, isFetchedAfterMount, isSuccess } = useChildren();
  useEffect(() => {
    if (!isFetchedAfterMount || !isSuccess) return;
    const ownerIds = [GUEST_ID, ...children.map((child) => child.id)];
    for (const name of accountFiles.listNames(PRACTICE_DIRECTORY)) {
      if (!ownerIds.includes(name)) void accountFiles.deletePath(`${PRACTICE_DIRECTORY}/${name}`);
    }
  }, [accountFiles, children, isFetchedAfterMount, isSuccess]);
}
