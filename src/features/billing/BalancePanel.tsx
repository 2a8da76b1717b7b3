import BookOpen from 'lucide-react-native/icons/book-open';
import Palette from 'lucide-react-native/icons/palette';
import { View } from 'react-native';

import { formatDate } from '@/core/text';
import { Artwork } from '@/core/ui/Artwork';
import { Grid } from '@/core/ui/Grid';
import { Panel } from '@/core/ui/Panel';
import { Text } from '@/core/ui/Text';
import { colors, useLayout } from '@/core/ui/theme';
import type { Account } from '@/features/account/queries';

import { getCreditCount, PLAN_NAMES, type CreditKind } from './credits';

const BALANCE_CARDS = {
  page: { label: 'Pages left', icon: Palette, tint: 'bg-pink-tint' },
  story: { label: 'Stories left', icon: BookOpen, tint: 'bg-violet-tint' },
};

function BalanceCard({ account: { balances }, kind }: { account: Account; kind: CreditKind }) {
  const { label, icon: Icon, tint } = BALANCE_CARDS[kind];
  return (
    <View accessible className={`grow rounded-card p-3 ${tint}`}>
      <View className="flex-row items-center justify-between">
        <Text variant="display">{getCreditCount(balances, kind)}</Text>
        <Icon size={22} color={colors.label} />
      </View>
      <Text variant="label">{label}</Text>
      <Text variant="caption" color="label">
        {balances[`${kind}Monthly`]} monthly{'\n'}
        {balances[`${kind}Extra`]} extra
      </Text>
    </View>
  );
}

export function BalancePanel({ account }: { account: Account }) {
  const { hasLargeText } = useLayout();
  const { plan, planPeriodEnd } = account;
  return (
    <Panel>
      <View className="flex-row items-center gap-2">
        {!hasLargeText && <Artwork name="credits" width={96} height={66} />}
        <View className="flex-1">
          <Text variant="title" role="heading">
            {plan === 'none' ? 'No plan yet' : `${PLAN_NAMES[plan]} plan`}
          </Text>
          <Text variant="caption" color="label">
            {plan !== 'none' && planPeriodEnd
              ? `Monthly credits reset on ${formatDate(planPeriodEnd)}`
              : 'Coloring and drawing lessons are always free.'}
          </Text>
        </View>
      </View>
      <Grid columnCount={hasLargeText ? 1 : 2} gap={10}>
        <BalanceCard account={account} kind="page" />
        <BalanceCard account={account} kind="story" />
      </Grid>
    </Panel>
  );
}
