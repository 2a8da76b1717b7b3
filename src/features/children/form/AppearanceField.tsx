import { View } from 'react-native';

import type { Schemas } from '@/core/api/types';
import { OptionCard } from '@/core/ui/OptionCard';
import { OptionRow } from '@/core/ui/OptionRow';
import { ServerImage } from '@/core/ui/ServerImage';
import { SwitchField } from '@/core/ui/SwitchField';

import { getPortraitPath } from '../portraitPath';

type Appearance = Schemas['Appearance'];

const HAIR_STYLE_LABELS: Record<Appearance['hairStyle'], string> = {
  short: 'Short',
  pigtails: 'Pigtails',
  afro: 'Afro',
  long: 'Long',
  curly: 'Curly',
  braids: 'Braids',
  buzz: 'Buzz cut',
  ponytail: 'Ponytail',
  puffs: 'Puffs',
  bob: 'Bob',
  bun: 'Bun',
  hijab: 'Hijab',
};
const HAIR_STYLES = Object.keys(HAIR_STYLE_LABELS) as Appearance['hairStyle'][];

interface AppearanceFieldProps {
  value: Appearance;
  onChange: (appearance: Appearance) => void;
}

export function AppearanceField({ value, onChange }: AppearanceFieldProps) {
  return (
    <View className="gap-2">
      <OptionRow accessibilityLabel="Hair style">
        {HAIR_STYLES.map((hairStyle) => (
          <OptionCard
            key={hairStyle}
            label={HAIR_STYLE_LABELS[hairStyle]}
            isSelected={hairStyle === value.hairStyle}
            onPress={() => onChange({ ...value, hairStyle })}
            className="px-2"
          >
            <ServerImage
              path={getPortraitPath({ ...value, hairStyle })}
              style={{ width: 104, height: 104, borderRadius: 14 }}
            />
          </OptionCard>
        ))}
      </OptionRow>
      <View>
        <SwitchField
          label="Wears glasses"
          value={value.hasGlasses}
          onChange={(hasGlasses) => onChange({ ...value, hasGlasses })}
        />
        <SwitchField
          label="Uses a wheelchair"
          value={value.usesWheelchair}
          onChange={(usesWheelchair) => onChange({ ...value, usesWheelchair })}
        />
      </View>
    </View>
  );
}
