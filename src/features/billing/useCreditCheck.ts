import { router } from 'expo-router';

import { formatDate } from '@/core/text';
import { requestConfirmation } from '@/core/ui/confirmation';
import { useAccount, type Account } from '@/features/account/queries';
import { requireParentInChildMode } from '@/features/parent-gate/gateStore';

import { getCreditCount, type CreditKind } from './credits';

function describeOffer({ plan, planPeriodEnd }: Account, kind: CreditKind) {
  if (plan === 'none') {
    return {
      title: 'Choose a plan to start',
      message: 'Every plan has 100 coloring pages a month, and storybooks starring your child.',
      confirmLabel: 'See plans',
    };
  }
  const remedy =
    kind === 'story' && plan === 'basic'
      ? 'Upgrade to Premium or buy a story pack'
      : `Buy a ${kind} pack`;
  const renewal = planPeriodEnd
    ? `, or get more when your plan renews on ${formatDate(planPeriodEnd)}`
    : '';
  return {
    title: kind === 'page' ? 'You’re out of pages' : 'You’re out of stories',
    message: `${remedy}${renewal}.`,
    confirmLabel: kind === 'page' ? 'Get more pages' : 'Get more stories',
  };
}

/** Returns the check that precedes every charge. Without a credit, it offers Plan & Credits. */
export function useCreditCheck(kind: CreditKind): () => Promise<boolean> {
  const { data: account } = useAccount();
  return async () => {
    // While the balance is unknown, the server decides.
    if (!account || getCreditCount(account.balances, kind) > 0) return requireParentInChildMode();
    const offer = describeOffer(account, kind);
    if (await requestConfirmation({ ...offer, artwork: 'credits', cancelLabel: 'Not now' }))
      router.navigate('/plan');
    return false;
  };
}
