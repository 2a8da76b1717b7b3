import Bot from 'lucide-react-native/icons/bot';
import Mountain from 'lucide-react-native/icons/mountain-snow';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Pencil from 'lucide-react-native/icons/pencil';
import Pointer from 'lucide-react-native/icons/pointer';
import Smile from 'lucide-react-native/icons/smile';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { View } from 'react-native';

import type { Schemas } from '@/core/api/types';
import { Button } from '@/core/ui/Button';
import { OptionRow } from '@/core/ui/OptionRow';
import { SwitchField } from '@/core/ui/SwitchField';

import { PictureOption } from './PictureOption';

type PhotoOptions = Schemas['PhotoOptions'];

const SUBJECTS = [
  { subject: 'auto', label: 'Auto', icon: WandSparkles },
  { subject: 'person', label: 'Person', icon: Smile },
  { subject: 'pet', label: 'Pet', icon: PawPrint },
  { subject: 'toy', label: 'Toy', icon: Bot },
  { subject: 'drawing', label: 'Drawing', icon: Pencil },
  { subject: 'scene', label: 'Whole scene', icon: Mountain },
] as const;

interface SubjectOptionsProps {
  value: PhotoOptions;
  /** The parent's choice, or else the detected subject. */
  effectiveSubject: Schemas['PhotoSubject'] | undefined;
  onChange: (options: PhotoOptions) => void;
  onMarkPetFace: () => void;
}

export function SubjectOptions({
  value,
  effectiveSubject,
  onChange,
  onMarkPetFace,
}: SubjectOptionsProps) {
  return (
    <View className="gap-2">
      <OptionRow accessibilityLabel="Subject">
        {SUBJECTS.map(({ subject, label, icon }) => (
          <PictureOption
            key={subject}
            label={label}
            picture={icon}
            isSelected={subject === value.subject}
            onPress={() => onChange({ ...value, subject, hasGlasses: false, petFace: null })}
          />
        ))}
      </OptionRow>
      {effectiveSubject === 'person' && (
        <SwitchField
          label="Add glasses"
          value={value.hasGlasses}
          onChange={(hasGlasses) => onChange({ ...value, hasGlasses })}
        />
      )}
      {effectiveSubject === 'pet' && (
        <Button
          label={value.petFace ? 'Tap the face again' : 'Tap the eyes and nose'}
          icon={Pointer}
          variant="secondary"
          onPress={onMarkPetFace}
        />
      )}
    </View>
  );
}
