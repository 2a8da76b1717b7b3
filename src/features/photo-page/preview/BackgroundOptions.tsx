import ImageIcon from 'lucide-react-native/icons/image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Square from 'lucide-react-native/icons/square';

import type { Schemas } from '@/core/api/types';
import { OptionRow } from '@/core/ui/OptionRow';

import { PictureOption } from './PictureOption';
import { useBackgrounds } from './queries';

type Background = Schemas['PhotoBackground'];

const FIXED_OPTIONS = [
  { kind: 'auto', label: 'Surprise', icon: Sparkles },
  { kind: 'none', label: 'None', icon: Square },
  { kind: 'original', label: 'Photo’s own', icon: ImageIcon },
] as const;

interface BackgroundOptionsProps {
  value: Background;
  /** False for a whole scene, which has no subject to stand in a drawn background. */
  hasCutout: boolean;
  onChange: (background: Background) => void;
}

export function BackgroundOptions({ value, hasCutout, onChange }: BackgroundOptionsProps) {
  const { data: backgrounds } = useBackgrounds();
  return (
    <OptionRow accessibilityLabel="Background">
      {FIXED_OPTIONS.map(({ kind, label, icon }) => (
        <PictureOption
          key={kind}
          label={label}
          picture={icon}
          isSelected={value.kind === kind}
          onPress={() => onChange({ kind })}
        />
      ))}
      {hasCutout &&
        backgrounds?.map(({ id, title }) => (
          <PictureOption
            key={id}
            label={title}
            picture={`/backgrounds/${id}/picture`}
            isSelected={value.kind === 'drawn' && value.id === id}
            onPress={() => onChange({ kind: 'drawn', id })}
          />
        ))}
    </OptionRow>
  );
}
