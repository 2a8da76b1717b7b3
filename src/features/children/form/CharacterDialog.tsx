import { zodResolver } from '@hookform/resolvers/zod';
import Bot from 'lucide-react-native/icons/bot';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Smile from 'lucide-react-native/icons/smile';
import { useState } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Button } from '@/core/ui/Button';
import { ChipGroup, type ChipOption } from '@/core/ui/ChipGroup';
import { requestConfirmation } from '@/core/ui/confirmation';
import { Dialog } from '@/core/ui/Dialog';
import { SwitchField } from '@/core/ui/SwitchField';

import {
  characterFormSchema,
  MAX_DESCRIPTION_LENGTH,
  MAX_NAME_LENGTH,
  type CharacterForm,
} from './childForm';
import { DISCARD_CONFIRMATION } from './discardConfirmation';
import { FormTextField } from './FormTextField';
import { PhotoField } from './PhotoField';

export const KIND_OPTIONS: ChipOption<CharacterForm['kind']>[] = [
  { value: 'pet', label: 'Pet', icon: PawPrint },
  { value: 'toy', label: 'Toy', icon: Bot },
  { value: 'drawing', label: 'Drawing', icon: Pencil },
  { value: 'person', label: 'Person', icon: Smile },
];

const EXAMPLES: Record<CharacterForm['kind'], { name: string; description: string }> = {
  pet: { name: 'Biscuit', description: 'A fluffy dog who loves puddles' },
  toy: { name: 'Buttons', description: 'A brave teddy bear' },
  drawing: { name: 'Zigzag', description: 'A friendly monster with three eyes' },
  person: { name: 'Grandma Rose', description: 'A grandma who tells silly jokes' },
};

const NEW_CHARACTER: CharacterForm = {
  name: '',
  kind: 'pet',
  description: '',
  photo: null,
  usesPhotoCutout: true,
};

interface CharacterDialogProps {
  /** Undefined for a new character. */
  character: CharacterForm | undefined;
  /** The typed values while the photo picker is open, also after a restart. */
  draft: CharacterForm | undefined;
  onPickerChange: (isOpen: boolean, values: CharacterForm) => void;
  onSave: (character: CharacterForm) => void;
  onRemove: () => void;
  onClose: () => void;
}

export function CharacterDialog({
  character,
  draft,
  onPickerChange,
  onSave,
  onRemove,
  onClose,
}: CharacterDialogProps) {
  const [wasRestored] = useState(draft !== undefined);
  const { control, handleSubmit, getValues, formState } = useForm<CharacterForm>({
    resolver: zodResolver(characterFormSchema),
    defaultValues: draft ?? character ?? NEW_CHARACTER,
  });
  const [name, kind, photo] = useWatch({ control, name: ['name', 'kind', 'photo'] });
  const hasChanges = formState.isDirty || wasRestored;

  async function closeDialog() {
    if (!hasChanges || (await requestConfirmation(DISCARD_CONFIRMATION))) onClose();
  }

  return (
    <Dialog
      title={character ? 'Edit character' : 'New character'}
      onClose={() => void closeDialog()}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field }) => (
          <ChipGroup
            accessibilityLabel="Kind of character"
            options={KIND_OPTIONS}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="name"
        label="Character’s name"
        placeholder={`e.g. ${EXAMPLES[kind].name}`}
        characterLimit={MAX_NAME_LENGTH}
        autoCapitalize="words"
      />
      <FormTextField
        control={control}
        name="description"
        label="What are they like?"
        placeholder={`e.g. ${EXAMPLES[kind].description}`}
        characterLimit={MAX_DESCRIPTION_LENGTH}
        multiline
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
              isOpen: draft !== undefined,
              onOpenChange: (isOpen) => onPickerChange(isOpen, getValues()),
            }}
          />
        )}
      />
      {photo && kind !== 'person' && (
        <Controller
          control={control}
          name="usesPhotoCutout"
          render={({ field }) => (
            <SwitchField
              label="Draw from this photo"
              description="Otherwise, books use our cartoon version."
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      )}
      <View className="gap-1">
        <Button label="Done" onPress={() => void handleSubmit(onSave)()} />
        {character && <Button label="Remove character" variant="link" onPress={onRemove} />}
      </View>
    </Dialog>
  );
}
