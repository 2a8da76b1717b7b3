import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { Controller, useWatch } from 'react-hook-form';

import { describeError } from '@/core/api/errorMessages';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Button } from '@/core/ui/Button';
import { ChipGroup, type ChipOption } from '@/core/ui/ChipGroup';
import { Notice } from '@/core/ui/Notice';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Section } from '@/core/ui/Section';
import { showToast } from '@/core/ui/toast';

import type { Child } from '../queries';
import { AppearanceField } from './AppearanceField';
import { BirthYearField } from './BirthYearField';
import { CharacterList } from './CharacterList';
import { MAX_NAME_LENGTH, type ChildForm } from './childForm';
import { FormTextField } from './FormTextField';
import { PhotoField } from './PhotoField';
import { useChildEditor } from './useChildEditor';

const PRONOUN_OPTIONS: ChipOption<ChildForm['pronouns']>[] = [
  { value: null, label: 'Name only' },
  { value: 'she', label: 'She' },
  { value: 'he', label: 'He' },
  { value: 'they', label: 'They' },
];

/** `children` follow the form. */
export function ChildEditor({ child, children }: PropsWithChildren<{ child?: Child }>) {
  const { form, saveMutation, draft, recordPickerState } = useChildEditor(child);
  const { control } = form;
  const name = useWatch({ control, name: 'name' });
  const isOnline = useIsOnline();
  const submitForm = form.handleSubmit(
    (values) => saveMutation.mutate(values),
    // The field with the error may be scrolled out of view.
    (errors) =>
      showToast(errors.name?.message ?? errors.birthYear?.message ?? 'Please check the form.'),
  );

  return (
    <Screen
      header={{
        title: child ? 'Edit profile' : 'Add a child',
        subtitle: child?.name ?? 'Who’s coloring?',
      }}
      footer={
        <>
          {saveMutation.error && (
            <Notice variant="error" message={describeError(saveMutation.error)} />
          )}
          <Button
            label="Save"
            icon={Check}
            isLoading={saveMutation.isPending}
            isDisabled={!isOnline}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <OfflineBanner message="You can save this profile once you’re connected again." />
      <Panel>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          placeholder="First name"
          characterLimit={MAX_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="birthYear"
          render={({ field, fieldState }) => (
            <BirthYearField
              value={field.value}
              savedValue={child?.birthYear}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="photo"
          render={({ field }) => (
            <PhotoField
              name={name}
              value={field.value}
              onChange={field.onChange}
              pickerState={{
                isOpen: draft !== undefined && !draft.character,
                onOpenChange: recordPickerState,
              }}
            />
          )}
        />
      </Panel>
      <Panel>
        <Section title="Storybook look" description="How your child is drawn in every book.">
          <Controller
            control={control}
            name="appearance"
            render={({ field }) => (
              <AppearanceField value={field.value} onChange={field.onChange} />
            )}
          />
        </Section>
        <Section title="In stories, say">
          <Controller
            control={control}
            name="pronouns"
            render={({ field }) => (
              <ChipGroup
                accessibilityLabel="Pronouns"
                options={PRONOUN_OPTIONS}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Section>
      </Panel>
      <Panel>
        <Controller
          control={control}
          name="characters"
          render={({ field }) => (
            <CharacterList
              value={field.value}
              onChange={field.onChange}
              draft={draft?.character}
              onPickerChange={recordPickerState}
              onRemoveSaved={(id) =>
                form.setValue('removedCharacterIds', [...form.getValues('removedCharacterIds'), id])
              }
            />
          )}
        />
      </Panel>
      {children}
    </Screen>
  );
}
