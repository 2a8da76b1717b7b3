import type { LucideIcon } from 'lucide-react-native';
import Ban from 'lucide-react-native/icons/ban';
import Brush from 'lucide-react-native/icons/brush';
import Footprints from 'lucide-react-native/icons/footprints';
import Heart from 'lucide-react-native/icons/heart';
import MapPin from 'lucide-react-native/icons/map-pin';
import Scissors from 'lucide-react-native/icons/scissors';
import Shapes from 'lucide-react-native/icons/shapes';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator, View } from 'react-native';

import type { Schemas } from '@/core/api/types';
import { Notice } from '@/core/ui/Notice';
import { Text } from '@/core/ui/Text';
import { colors } from '@/core/ui/theme';

import type { PromptReview } from '../queries';
import type { LiveReview } from './useLiveReview';

const HEADING = 'We’ll write about';
const REFUSAL_TITLE = 'Let’s try a different idea';

const REJECTION_NOTICES = {
  unsafeContent: {
    variant: 'error',
    title: REFUSAL_TITLE,
    message: 'That one isn’t right for a children’s book. No credit was used.',
  },
  personalDetails: {
    variant: 'error',
    title: REFUSAL_TITLE,
    message: 'Please leave out addresses, phone numbers and other personal details.',
  },
  nothingUsable: {
    variant: 'tip',
    title: 'Tell us a little more',
    message: 'Name an animal, a place or something that happens, or tap a picture below.',
  },
  notEnglish: {
    variant: 'tip',
    title: 'Could you write it in English?',
    message: 'We can only write stories in English for now.',
  },
} as const satisfies Record<Schemas['PromptRejection'], unknown>;

const TOPIC_STYLES: Record<Schemas['TopicKind'], { icon: LucideIcon; tintClass: string }> = {
  character: { icon: Smile, tintClass: 'bg-pink-tint' },
  setting: { icon: MapPin, tintClass: 'bg-teal-tint' },
  activity: { icon: Footprints, tintClass: 'bg-orange-tint' },
  object: { icon: Shapes, tintClass: 'bg-yellow-tint' },
  concern: { icon: Heart, tintClass: 'bg-sky-tint' },
  tone: { icon: Sparkles, tintClass: 'bg-violet-tint' },
};

function Topic({ kind, label }: Schemas['PromptTopic']) {
  const { icon: Icon, tintClass } = TOPIC_STYLES[kind];
  return (
    <View
      role="listitem"
      className={`max-w-full flex-row items-center gap-1 rounded-full py-1 pl-2 pr-3 ${tintClass}`}
    >
      <Icon size={15} strokeWidth={2.5} color={colors.label} />
      <Text variant="label" className="shrink">
        {label}
      </Text>
    </View>
  );
}

function Remark({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="flex-row gap-2">
      <View className="pt-0.5">
        <Icon size={16} strokeWidth={2.5} color={colors.muted} />
      </View>
      <Text variant="caption" color="label" className="flex-1">
        {text}
      </Text>
    </View>
  );
}

function Understanding({ review }: { review: PromptReview }) {
  const { topics, exclusions, approximations, unusedPhrases } = review;
  return (
    <>
      <View role="list" aria-label={HEADING} className="flex-row flex-wrap gap-1.5">
        {topics.map((topic) => (
          <Topic key={topic.label} {...topic} />
        ))}
      </View>
      {exclusions.length > 0 && (
        <Remark icon={Ban} text={`Leaving out: ${exclusions.join(', ')}.`} />
      )}
      {approximations.map(({ word, drawnAs }, index) => (
        <Remark key={index} icon={Brush} text={`We’ll draw the ${word} a bit like ${drawnAs}.`} />
      ))}
      {unusedPhrases.map((phrase, index) => (
        <Remark key={index} icon={Scissors} text={`We couldn’t fit in “${phrase}”.`} />
      ))}
    </>
  );
}

function describeMissingReview({ isChecking, isUnavailable }: LiveReview): string {
  if (isUnavailable) {
    return 'We can’t preview your idea right now. We’ll check it before using a credit.';
  }
  return isChecking
    ? 'Reading your idea…'
    : 'As you write, we’ll show what we understood. It’s free.';
}

/** What the free check understood, or why the idea cannot be written. */
export function ReviewSummary(liveReview: LiveReview) {
  const { review, isChecking } = liveReview;
  if (review?.rejection) return <Notice {...REJECTION_NOTICES[review.rejection]} />;
  return (
    // The minimum height holds two rows of topics, so the cards below rarely move under a finger.
    <View
      aria-live="polite"
      className="min-h-[120px] gap-2 rounded-card border-control border-dashed border-divider bg-white p-3"
    >
      <View className="flex-row items-center justify-between">
        <Text variant="label" color="label">
          {HEADING}
        </Text>
        {isChecking && <ActivityIndicator color={colors.pink} style={{ height: 20 }} />}
      </View>
      {review ? (
        <Understanding review={review} />
      ) : (
        <Text variant="caption" color="muted">
          {describeMissingReview(liveReview)}
        </Text>
      )}
    </View>
  );
}
