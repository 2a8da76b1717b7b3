import Dices from 'lucide-react-native/icons/dices';
import Eraser from 'lucide-react-native/icons/eraser';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { Chip } from '@/core/ui/Chip';
import { requestConfirmation } from '@/core/ui/confirmation';
import { Dialog } from '@/core/ui/Dialog';
import { IconButton } from '@/core/ui/IconButton';
import { Text } from '@/core/ui/Text';

import { useRecentPrompts } from '../queries';
import { createSurprisePrompt } from './composePrompt';

interface PromptShortcutsProps {
  childId: string;
  heroName: string;
  prompt: string;
  onChangePrompt: (prompt: string) => void;
}

/** "Surprise me", recent ideas and clearing. Each asks before it replaces the parent's own words. */
export function PromptShortcuts({
  childId,
  heroName,
  prompt,
  onChangePrompt,
}: PromptShortcutsProps) {
  const { data: recentPrompts = [] } = useRecentPrompts(childId);
  const [lastSuggestion, setLastSuggestion] = useState('');
  const [isListOpen, setIsListOpen] = useState(false);

  async function replacePrompt(replacement: string) {
    setIsListOpen(false);
    const hasOwnWords = ![...recentPrompts, lastSuggestion, ''].includes(prompt.trim());
    const verb = replacement === '' ? 'Clear' : 'Replace';
    const isConfirmed =
      !hasOwnWords ||
      (await requestConfirmation({
        title: `${verb} your idea?`,
        message: 'What you’ve written so far will be gone.',
        confirmLabel: `${verb} it`,
        cancelLabel: 'Keep mine',
      }));
    if (!isConfirmed) return;
    setLastSuggestion(replacement);
    onChangePrompt(replacement);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        label="Surprise me"
        icon={Dices}
        onPress={() => void replacePrompt(createSurprisePrompt(heroName))}
      />
      {recentPrompts.length > 0 && (
        <Chip label="Recent" icon={History} onPress={() => setIsListOpen(true)} />
      )}
      {prompt !== '' && (
        <View className="ml-auto">
          <IconButton
            icon={Eraser}
            accessibilityLabel="Clear the idea"
            onPress={() => void replacePrompt('')}
          />
        </View>
      )}
      {isListOpen && (
        <Dialog
          title="Recent ideas"
          message="The same idea makes new stories every time."
          onClose={() => setIsListOpen(false)}
        >
          <View className="gap-2">
            {recentPrompts.map((recentPrompt) => (
              <Pressable
                key={recentPrompt}
                role="button"
                onPress={() => void replacePrompt(recentPrompt)}
                className="min-h-12 justify-center rounded-card border-control border-divider bg-white px-3.5 py-2.5 active:bg-rail"
              >
                <Text numberOfLines={3}>{recentPrompt}</Text>
              </Pressable>
            ))}
          </View>
        </Dialog>
      )}
    </View>
  );
}
