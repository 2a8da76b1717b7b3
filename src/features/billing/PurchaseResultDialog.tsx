import type { ArtworkName } from '@/core/ui/artworkSources';
import { Button } from '@/core/ui/Button';
import { Dialog } from '@/core/ui/Dialog';
import { useAccount, type Account } from '@/features/account/queries';

import { formatBalance } from './credits';
import { getOfferName } from './OfferCards';
import { describeStoreError, type Offer, type usePurchase } from './storeQueries';

type Purchase = ReturnType<typeof usePurchase>;

interface ResultContent {
  artwork: ArtworkName;
  title: string;
  message: string;
}

function describeSuccess(offer: Offer, account: Account): ResultContent {
  const name = getOfferName(offer);
  if (offer.kind === 'subscription' && offer.plan !== account.plan) {
    return {
      artwork: 'credits',
      title: `${name} starts at your next renewal`,
      message: 'Until then, you keep everything in your current plan.',
    };
  }
  return {
    artwork: 'celebration',
    title: offer.kind === 'subscription' ? `Welcome to ${name}!` : `${name} added!`,
    message: `You have ${formatBalance(account.balances)}.`,
  };
}

function describeResult(purchase: Purchase, account: Account): ResultContent | null {
  if (purchase.isError) {
    return {
      artwork: 'error',
      title: 'That didn’t go through',
      message: describeStoreError(purchase.error),
    };
  }
  if (!purchase.isSuccess) return null;
  if (purchase.data === 'unrecorded') {
    return {
      artwork: 'credits',
      title: 'Your purchase is safe',
      message:
        'We couldn’t add it to your account just yet. We’ll keep trying, so there’s no need to buy it again.',
    };
  }
  return purchase.data === 'success' ? describeSuccess(purchase.variables, account) : null;
}

export function PurchaseResultDialog({ purchase }: { purchase: Purchase }) {
  const { data: account } = useAccount();
  const content = account && describeResult(purchase, account);
  if (!content) return null;
  return (
    <Dialog {...content} onClose={purchase.reset}>
      <Button label="OK" onPress={purchase.reset} />
    </Dialog>
  );
}
