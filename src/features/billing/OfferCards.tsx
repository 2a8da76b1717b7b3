import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { Schemas } from '@/core/api/types';
import { Button } from '@/core/ui/Button';
import { Text } from '@/core/ui/Text';
import { colors } from '@/core/ui/theme';

import { formatCredits, PLAN_NAMES } from './credits';
import type { Offer } from './storeQueries';

interface OfferCardProps {
  offer: Offer;
  isBuying: boolean;
  isDisabled: boolean;
  onBuy: () => void;
}

/** "Premium", "25 pages". */
export function getOfferName({ kind, plan, credits }: Offer): string {
  if (kind === 'subscription') return PLAN_NAMES[plan];
  return kind === 'pageCredits'
    ? formatCredits(credits.pages, 'page')
    : formatCredits(credits.stories, 'story');
}

export function PlanCard({
  offer,
  currentPlan,
  isBuying,
  isDisabled,
  onBuy,
}: OfferCardProps & { currentPlan: Schemas['Plan'] }) {
  const isPremium = offer.plan === 'premium';
  const changeLabel = isPremium ? 'Upgrade' : 'Switch';
  const buttonLabel = currentPlan === 'none' ? 'Subscribe' : changeLabel;
  const benefits = [
    formatCredits(offer.credits.pages, 'page'),
    formatCredits(offer.credits.stories, 'story'),
  ];

  return (
    <View
      className={`grow gap-2.5 rounded-card border-card p-2.5 ${isPremium ? 'border-selected-border bg-selected-fill' : 'border-divider bg-white'}`}
    >
      <View className="items-center">
        <Text variant="heading" color={isPremium ? 'accent' : 'label'}>
          {getOfferName(offer)}
        </Text>
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {offer.displayPrice}
        </Text>
        <Text variant="caption" color="muted">
          per month
        </Text>
      </View>
      <View className="grow self-center">
        {benefits.map((benefit) => (
          <View key={benefit} className="flex-row items-center gap-1.5">
            <Check size={16} strokeWidth={3.5} color={colors.success} />
            <Text variant="strong">{benefit}</Text>
          </View>
        ))}
      </View>
      {offer.plan === currentPlan ? (
        <View className="min-h-[52px] items-center justify-center rounded-full bg-success-fill">
          <Text variant="heading" color="success">
            Your plan
          </Text>
        </View>
      ) : (
        <Button
          label={buttonLabel}
          accessibilityLabel={`${buttonLabel} to ${getOfferName(offer)}`}
          variant={isPremium ? 'primary' : 'secondary'}
          isLoading={isBuying}
          isDisabled={isDisabled}
          onPress={onBuy}
        />
      )}
    </View>
  );
}

export function PackCard({ offer, isBuying, isDisabled, onBuy }: OfferCardProps) {
  const tint = offer.kind === 'pageCredits' ? 'bg-pink-tint' : 'bg-violet-tint';
  return (
    <View className={`grow justify-between gap-2 rounded-card p-2.5 ${tint}`}>
      <Text variant="heading" className="text-center">
        {getOfferName(offer)}
      </Text>
      <Button
        label={offer.displayPrice}
        accessibilityLabel={`Buy ${getOfferName(offer)} for ${offer.displayPrice}`}
        variant="outline"
        isLoading={isBuying}
        isDisabled={isDisabled}
        onPress={onBuy}
      />
    </View>
  );
}
