import Star from 'lucide-react-native/icons/star';
import { View } from 'react-native';

import { colors } from './theme';

interface StepProgressProps {
  /** From 1 to `stepCount`. */
  step: number;
  stepCount: number;
}

export function StepProgress({ step, stepCount }: StepProgressProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${step} of ${stepCount}`}
      className="mx-2 my-2 h-3.5 rounded-full border-control border-white bg-divider"
    >
      <View
        className="h-full items-end justify-center rounded-full bg-pink"
        style={{ width: `${(100 * step) / stepCount}%` }}
      >
        <View className="absolute -right-3">
          <Star size={26} color={colors.orange} fill={colors.yellow} />
        </View>
      </View>
    </View>
  );
}
