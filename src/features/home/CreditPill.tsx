import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import { Pressable } from 'react-native';

import type { Schemas } from '@/core/api/types';
import { Text } from '@/core/ui/Text';
import { colors } from '@/core/ui/theme';
import { formatBalance } from '@/features/billing/credits';

export function CreditPill({ balances }: { balances: Schemas['Balances'] }) {
  return (
    <Pressable
      role="button"
      aria-label={formatBalance(balances)}
      accessibilityHint="Opens Plan & Credits"
      onPress={() => router.navigate('/plan')}
      className="min-h-12 flex-row items-center gap-2 rounded-full border-control border-secondary-border bg-secondary px-4 active:opacity-75"
    >
      <Star size={20} color={colors.orange} fill={colors.yellow} />
      <Text variant="label" color="secondary-text" className="flex-1">
        {formatBalance(balances)}
      </Text>
      <ChevronRight size={18} strokeWidth={2.5} color={colors['secondary-text']} />
    </Pressable>
  );
}
