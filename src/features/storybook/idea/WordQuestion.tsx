import Car from 'lucide-react-native/icons/car';
import MapPin from 'lucide-react-native/icons/map-pin';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Shapes from 'lucide-react-native/icons/shapes';
import Smile from 'lucide-react-native/icons/smile';

import type { Schemas } from '@/core/api/types';
import { ChipGroup, type ChipOption } from '@/core/ui/ChipGroup';
import { Section } from '@/core/ui/Section';

type WordCategory = Schemas['WordCategory'];

const CATEGORY_OPTIONS: ChipOption<WordCategory | undefined>[] = [
  { value: 'animal', label: 'Animal', icon: PawPrint },
  { value: 'person', label: 'Person', icon: Smile },
  { value: 'place', label: 'Place', icon: MapPin },
  { value: 'vehicle', label: 'Vehicle', icon: Car },
  { value: 'thing', label: 'Thing', icon: Shapes },
];

interface WordQuestionProps {
  word: string;
  category: WordCategory | undefined;
  onAnswer: (category: WordCategory) => void;
}

export function WordQuestion({ word, category, onAnswer }: WordQuestionProps) {
  const question = `What is ${/^[aeiou]/i.test(word) ? 'an' : 'a'} ${word}?`;
  return (
    <Section title={question} description="New to us! You can skip this.">
      <ChipGroup
        accessibilityLabel={question}
        options={CATEGORY_OPTIONS}
        value={category}
        onChange={(answer) => answer && onAnswer(answer)}
      />
    </Section>
  );
}
