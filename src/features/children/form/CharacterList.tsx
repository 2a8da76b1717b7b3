import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Button } from '@/core/ui/Button';
import { ListItem } from '@/core/ui/ListItem';
import { Section } from '@/core/ui/Section';

import { CharacterDialog, KIND_OPTIONS } from './CharacterDialog';
import type { CharacterForm } from './childForm';
import type { FormDraft } from './formDraft';
import { FormAvatar } from './PhotoField';

interface CharacterListProps {
  value: CharacterForm[];
  onChange: (characters: CharacterForm[]) => void;
  /** Called for a removed character that the server has. */
  onRemoveSaved: (characterId: string) => void;
  /** The dialog whose photo picker is open, or was when the app was destroyed. */
  draft: FormDraft['character'];
  onPickerChange: (isOpen: boolean, draft: FormDraft['character']) => void;
}

function describeCharacter({ kind, description }: CharacterForm): string {
  const kindLabel = KIND_OPTIONS.find((option) => option.value === kind)?.label;
  return [kindLabel, description.trim()].filter(Boolean).join(' · ');
}

export function CharacterList({
  value: characters,
  onChange,
  onRemoveSaved,
  draft,
  onPickerChange,
}: CharacterListProps) {
  /** `characters.length` while a new one is being added. */
  const [editedIndex, setEditedIndex] = useState(draft?.index ?? null);

  function replaceCharacter(index: number, replacements: CharacterForm[]) {
    onChange([...characters.slice(0, index), ...replacements, ...characters.slice(index + 1)]);
    setEditedIndex(null);
  }

  function removeCharacter(index: number) {
    const savedId = characters[index]?.id;
    if (savedId) onRemoveSaved(savedId);
    replaceCharacter(index, []);
  }

  return (
    <Section
      title="Story characters"
      description="Pets, toys, drawings and favorite people can star in stories."
    >
      {characters.map((character, index) => (
        <ListItem
          key={index}
          label={character.name}
          description={describeCharacter(character)}
          picture={<FormAvatar name={character.name} photo={character.photo} size={44} />}
          onPress={() => setEditedIndex(index)}
        />
      ))}
      <Button
        label="Add a character"
        icon={Plus}
        variant="secondary"
        onPress={() => setEditedIndex(characters.length)}
      />
      {editedIndex !== null && (
        <CharacterDialog
          character={characters[editedIndex]}
          draft={draft?.values}
          onPickerChange={(isOpen, values) =>
            onPickerChange(isOpen, { index: editedIndex, values })
          }
          onSave={(character) => replaceCharacter(editedIndex, [character])}
          onRemove={() => removeCharacter(editedIndex)}
          onClose={() => setEditedIndex(null)}
        />
      )}
    </Section>
  );
}
