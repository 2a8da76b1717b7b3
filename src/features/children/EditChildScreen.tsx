import { router, useLocalSearchParams } from 'expo-router';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEffect } from 'react';

import { describeError } from '@/core/api/errorMessages';
import { Button } from '@/core/ui/Button';
import { requestConfirmation } from '@/core/ui/confirmation';
import { QueryFallback } from '@/core/ui/QueryFallback';
import { Screen } from '@/core/ui/Screen';
import { showToast } from '@/core/ui/toast';
import { requireParent } from '@/features/parent-gate/gateStore';
import { ParentOnly } from '@/features/parent-gate/ParentOnly';
import { useEraseDeletedContent } from '@/features/privacy/useEraseDeletedContent';

import { ChildEditor } from './form/ChildEditor';
import { useChildren, useDeleteChild, type Child } from './queries';

function DeleteChildButton({ child }: { child: Child }) {
  const deleteChild = useDeleteChild();
  const eraseDeletedContent = useEraseDeletedContent();

  async function confirmAndDelete() {
    if (!(await requireParent())) return;
    const isConfirmed = await requestConfirmation({
      title: `Delete ${child.name}’s profile?`,
      message:
        'All of their pages, books, coloring and photos will be deleted from every device. This can’t be undone.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteChild.mutateAsync(child.id);
      showToast(`${child.name}’s profile was deleted.`);
      await eraseDeletedContent();
    } catch (error) {
      showToast(describeError(error));
    }
  }

  return (
    <Button
      label="Delete this profile"
      icon={Trash2}
      variant="outline"
      isLoading={deleteChild.isPending}
      onPress={() => void confirmAndDelete()}
    />
  );
}

export function EditChildScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const childrenQuery = useChildren();
  const child = childrenQuery.data?.find((candidate) => candidate.id === id);
  const isDeleted = childrenQuery.data !== undefined && !child;

  useEffect(() => {
    if (isDeleted) router.dismissTo('/');
  }, [isDeleted]);

  return (
    <ParentOnly>
      {child ? (
        <ChildEditor child={child}>
          <DeleteChildButton child={child} />
        </ChildEditor>
      ) : (
        <Screen header={{ title: 'Edit profile' }}>
          <QueryFallback query={childrenQuery} />
        </Screen>
      )}
    </ParentOnly>
  );
}
