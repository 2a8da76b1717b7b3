import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';

import type { Schemas } from '@/core/api/types';
import { useIsOnline } from '@/core/connectivity/connectivityStore';
import { Button } from '@/core/ui/Button';
import { EmptyState } from '@/core/ui/EmptyState';
import { Grid } from '@/core/ui/Grid';
import { Notice } from '@/core/ui/Notice';
import { Panel } from '@/core/ui/Panel';
import { QueryFallback } from '@/core/ui/QueryFallback';
import { Section } from '@/core/ui/Section';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';
import { showToast } from '@/core/ui/toast';
import { requireParent } from '@/features/parent-gate/gateStore';

import { getOfferName, PackCard, PlanCard } from './OfferCards';
import { PurchaseResultDialog } from './PurchaseResultDialog';
import { useOffers, usePurchase, type Offer } from './storeQueries';
import { usePendingPurchase } from './usePurchaseRecording';

function PendingPurchaseNotice({ offers }: { offers: Offer[] }) {
  const [pendingPurchase] = usePendingPurchase();
  const [mountTime] = useState(Date.now);
  const offer = offers.find(({ id }) => id === pendingPurchase?.productId);
  if (!offer || !pendingPurchase || pendingPurchase.expiryTime < mountTime) return null;
  return (
    <Notice
      icon={Hourglass}
      title="Waiting for the store"
      message={`We’ll add ${getOfferName(offer)} as soon as the purchase is approved. You can leave this screen.`}
    />
  );
}

function OfferPanels({ offers, plan }: { offers: Offer[]; plan: Schemas['Plan'] }) {
  const purchase = usePurchase();
  const isOnline = useIsOnline();
  const { hasLargeText, isTablet } = useLayout();
  const columnCount = hasLargeText ? 1 : 2;

  async function buyOffer(offer: Offer) {
    if (!(await requireParent())) return;
    purchase.mutate(offer, {
      onSuccess(outcome) {
        if (outcome === 'cancelled') showToast('Purchase canceled. You weren’t charged.');
        if (outcome === 'pending') showToast('Your purchase is waiting for approval.');
      },
    });
  }

  function getCardProps(offer: Offer) {
    const isBuying = purchase.isPending && purchase.variables.id === offer.id;
    const isDisabled = !isOnline || (purchase.isPending && !isBuying);
    return { offer, isBuying, isDisabled, onBuy: () => void buyOffer(offer) };
  }

  return (
    <>
      <PendingPurchaseNotice offers={offers} />
      <Panel>
        <Section title="Monthly plans">
          <Grid columnCount={columnCount} gap={10}>
            {offers
              .filter(({ kind }) => kind === 'subscription')
              .map((offer) => (
                <PlanCard key={offer.id} currentPlan={plan} {...getCardProps(offer)} />
              ))}
          </Grid>
          <Text variant="caption" color="muted">
            Billed to your store account. Renews every month unless you cancel at least 24 hours
            before the period ends. Monthly credits don’t carry over.
          </Text>
        </Section>
      </Panel>
      {plan !== 'none' && (
        <Panel>
          <Section title="Extra credits" description="One-off packs that never expire.">
            <Grid columnCount={isTablet ? 2 * columnCount : columnCount} gap={10}>
              {offers
                .filter(({ kind }) => kind !== 'subscription')
                .map((offer) => (
                  <PackCard key={offer.id} {...getCardProps(offer)} />
                ))}
            </Grid>
          </Section>
        </Panel>
      )}
      <PurchaseResultDialog purchase={purchase} />
    </>
  );
}

export function StorePanels({ plan }: { plan: Schemas['Plan'] }) {
  const offersQuery = useOffers();
  const isOnline = useIsOnline();
  if (offersQuery.data) return <OfferPanels offers={offersQuery.data} plan={plan} />;
  // The screen's offline banner already says why there are no prices.
  if (!isOnline) return null;
  if (!offersQuery.isError || offersQuery.isFetching) {
    return <QueryFallback query={offersQuery} loadingMessage="Getting prices…" />;
  }
  return (
    <Panel>
      <EmptyState
        artwork="error"
        title="The store isn’t answering"
        message="Your plan and credits are safe. Please try again in a moment."
      >
        <Button label="Try again" icon={RotateCw} onPress={() => void offersQuery.refetch()} />
      </EmptyState>
    </Panel>
  );
}
