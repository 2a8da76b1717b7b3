import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/core/ui/Artwork';
import type { ArtworkName } from '@/core/ui/artworkSources';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';

export function SignInLayout({ artwork, children }: PropsWithChildren<{ artwork: ArtworkName }>) {
  const { height } = useLayout();
  return (
    <Screen>
      <View
        className="w-full max-w-[460px] grow justify-center gap-4 self-center pt-4"
        style={{ paddingBottom: height / 12 }}
      >
        <View className="items-center">
          <Artwork name={artwork} height={Math.min(height / 5.5, 200)} />
          <Text
            variant="display"
            color="accent"
            role="heading"
            maxFontSizeMultiplier={1}
            style={{ fontSize: 40, lineHeight: 50 }}
          >
            Crayonberry
          </Text>
          <Text color="label" className="text-center">
            Coloring pages from your photos.{'\n'}Stories starring your child.
          </Text>
        </View>
        <Panel>{children}</Panel>
      </View>
    </Screen>
  );
}
