import { Text } from '@/core/ui/Text';
import { useAccount } from '@/features/account/queries';

import { formatCredits, getCreditCount, type CreditKind } from './credits';

function describeCost(creditCount: number, kind: CreditKind): string {
  if (creditCount === 0) return `You have no ${kind} credits left`;
  if (creditCount === 1) return `Uses your last ${kind} credit`;
  return `Uses 1 of your ${formatCredits(creditCount, kind)}`;
}

/** The caption under a button that spends a credit. */
export function CreditCost({ kind }: { kind: CreditKind }) {
  const { data: account } = useAccount();
  return (
    <Text variant="caption" color="muted" className="-my-1 text-center">
      {account
        ? describeCost(getCreditCount(account.balances, kind), kind)
        : `Uses 1 ${kind} credit`}
    </Text>
  );
}
