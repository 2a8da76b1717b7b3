import type { Schemas } from '@/core/api/types';
import { formatCount } from '@/core/text';

export type CreditKind = 'page' | 'story';

export const PLAN_NAMES: Record<Schemas['Plan'], string> = {
  none: 'No plan',
  basic: 'Basic',
  premium: 'Premium',
};

export function getCreditCount(balances: Schemas['Balances'], kind: CreditKind): number {
  return balances[`${kind}Monthly`] + balances[`${kind}Extra`];
}

/** "82 pages", "1 story". */
export function formatCredits(count: number, kind: CreditKind): string {
  return kind === 'page' ? formatCount(count, 'page') : formatCount(count, 'story', 'stories');
}

/** "82 pages · 3 stories left". */
export function formatBalance(balances: Schemas['Balances']): string {
  const formatKind = (kind: CreditKind) => formatCredits(getCreditCount(balances, kind), kind);
  return `${formatKind('page')} · ${formatKind('story')} left`;
}
