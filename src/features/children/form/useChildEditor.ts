import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { useApi } from '@/core/api/useApi';
import { useAccountFiles } from '@/core/storage/accountFiles';
import { requestConfirmation } from '@/core/ui/confirmation';
import { navigateBack } from '@/core/ui/Header';

import { childrenQueryKey, type Child } from '../queries';
import { useSelectedChild } from '../useSelectedChild';
import { childFormSchema, createChildForm, type ChildForm } from './childForm';
import { DISCARD_CONFIRMATION } from './discardConfirmation';
import { useFormDraft, type FormDraft } from './formDraft';
import { FORM_PHOTO_DIRECTORY } from './PhotoField';
import { saveChildForm } from './saveChildForm';

/** The form of a new or existing child. Saving leaves the screen; leaving unsaved asks first. */
export function useChildEditor(child: Child | undefined) {
  const api = useApi();
  const files = useAccountFiles();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { selectChild } = useSelectedChild();
  const [storedDraft, setStoredDraft] = useFormDraft();
  const draft = storedDraft?.child.id === child?.id ? storedDraft : undefined;
  const [wasRestored] = useState(draft !== undefined);
  const form = useForm<ChildForm>({
    resolver: zodResolver(childFormSchema),
    defaultValues: draft?.child ?? createChildForm(child),
  });

  const saveMutation = useMutation({
    mutationFn: (values: ChildForm) => saveChildForm(api, files, values),
    onSuccess: selectChild,
    onError: (_error, values) => form.reset(values, { keepDefaultValues: true, keepDirty: true }),
    onSettled: () => queryClient.invalidateQueries({ queryKey: childrenQueryKey }),
  });

  const hasChanges = form.formState.isDirty || wasRestored;
  usePreventRemove(hasChanges && !saveMutation.isSuccess, async ({ data }) => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (saveMutation.isSuccess) navigateBack();
  }, [saveMutation.isSuccess]);

  useEffect(() => () => void files.deletePath(FORM_PHOTO_DIRECTORY), [files]);

  /** `character` is the dialog that opens the picker, if one does. */
  function recordPickerState(isOpen: boolean, character?: FormDraft['character']) {
    setStoredDraft(isOpen ? { child: form.getValues(), character } : undefined);
  }

  return { form, saveMutation, draft, recordPickerState };
}
