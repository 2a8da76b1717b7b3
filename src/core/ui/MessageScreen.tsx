import type { ComponentProps } from 'react';
import { ScrollView, View } from 'react-native';

import { EmptyState } from './EmptyState';
import { Landscape } from './Landscape';
import { Panel } from './Panel';

/** One centered message. It needs no provider, so the error boundary can render it. */
export function MessageScreen(props: ComponentProps<typeof EmptyState>) {
  return (
    <View className="flex-1 bg-page">
      <Landscape />
      <ScrollView contentContainerClassName="grow justify-center px-4 py-16">
        <Panel className="w-full max-w-[480px] self-center">
          <EmptyState {...props} />
        </Panel>
      </ScrollView>
    </View>
  );
}
