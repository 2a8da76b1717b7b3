import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import { View } from 'react-native';

import { countCharacters } from '@/core/text';
import { Artwork } from '@/core/ui/Artwork';
import { Grid } from '@/core/ui/Grid';
import { IconButton } from '@/core/ui/IconButton';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { QueryFallback } from '@/core/ui/QueryFallback';
import { Screen } from '@/core/ui/Screen';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';
import { useAccount } from '@/features/account/queries';
import { getCreditCount } from '@/features/billing/credits';
import { AddChildPrompt } from '@/features/children/AddChildPrompt';
import { useChildren } from '@/features/children/queries';
import { useSelectedChild } from '@/features/children/useSelectedChild';
import { OpenStoryRequests } from '@/features/storybook/OpenStoryRequests';

import { ChildSwitcher } from './ChildSwitcher';
import { CreditPill } from './CreditPill';
import { ExamplePanel } from './ExamplePanel';
import { LatestCreations } from './LatestCreations';
import { Tile, type TileProps } from './Tile';
import { useStartupNavigation } from './useStartupNavigation';

const PHOTO_TILE: TileProps = {
  title: 'Photo Page',
  description: 'Any photo, ready to color',
  href: '/photo-page',
  artwork: 'tilePhoto',
  tintClass: 'bg-pink-tint',
};

const TILES: TileProps[] = [
  {
    title: 'Storybook',
    description: 'Be the hero',
    href: '/storybook',
    artwork: 'tileStorybook',
    tintClass: 'bg-violet-tint',
  },
  {
    title: 'Sketch',
    description: 'Draw line by line',
    href: '/sketch',
    artwork: 'tileSketch',
    tintClass: 'bg-teal-tint',
  },
  {
    title: 'Learn',
    description: 'ABC, 123 and more',
    href: '/learn',
    artwork: 'tileLearn',
    tintClass: 'bg-yellow-tint',
  },
  {
    title: 'My Gallery',
    description: 'Everything you made',
    href: '/gallery',
    artwork: 'tileGallery',
    tintClass: 'bg-sky-tint',
  },
];

/** A longer name gets smaller type and a second line. */
const MAX_SHORT_NAME_LENGTH = 8;

function Greeting({ name }: { name: string | undefined }) {
  const { isTablet } = useLayout();
  const isLong = !isTablet && countCharacters(name ?? '') > MAX_SHORT_NAME_LENGTH;
  return (
    <View className="flex-row items-center gap-2 pt-3">
      <Artwork name="mascot" width={68} height={60} />
      <View className="flex-1">
        <Text
          variant={isLong ? 'title' : 'display'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {name ? `Hi, ${name}!` : 'Welcome!'}
        </Text>
        <Text variant="caption" color="label">
          Let’s make something!
        </Text>
      </View>
      <IconButton
        icon={Settings}
        accessibilityLabel="Settings"
        onPress={() => router.navigate('/settings')}
      />
    </View>
  );
}

export function HomeScreen() {
  const { data: account } = useAccount();
  const childrenQuery = useChildren();
  const profiles = childrenQuery.data;
  const { child } = useSelectedChild();
  const { hasLargeText } = useLayout();
  useStartupNavigation();

  return (
    <Screen>
      <Greeting name={child?.name} />
      <OfflineBanner />
      {!profiles && !childrenQuery.isPaused && <QueryFallback query={childrenQuery} />}
      {profiles && (child ? <ChildSwitcher profiles={profiles} /> : <AddChildPrompt />)}
      {account && <CreditPill balances={account.balances} />}
      {account && child && getCreditCount(account.balances, 'page') === 0 && (
        <ExamplePanel hasPlan={account.plan !== 'none'} />
      )}
      {child && <OpenStoryRequests childId={child.id} />}
      <View>
        <Tile isFeatured {...PHOTO_TILE} />
      </View>
      <Grid columnCount={hasLargeText ? 1 : 2}>
        {TILES.map((tile) => (
          <Tile key={tile.title} {...tile} />
        ))}
      </Grid>
      {child && <LatestCreations child={child} />}
    </Screen>
  );
}
