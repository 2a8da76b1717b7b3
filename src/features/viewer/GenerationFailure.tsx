import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Artwork } from '@/core/ui/Artwork';
import { useLayout } from '@/core/ui/theme';

import { SunsetFrame } from './SunsetFrame';

interface GenerationFailureProps extends PropsWithChildren {
  title: string;
  message: string;
}

/** `children` are the buttons. */
export function GenerationFailure(props: GenerationFailureProps) {
  const { height } = useLayout();
  const size = height * 0.26;
  const picture = (
    <View
      className="items-center justify-center rounded-full bg-panel"
      style={{ width: size, height: size }}
    >
      <Artwork name="error" width={size * 0.98} height={size * 0.8} />
    </View>
  );
  return <SunsetFrame role="alert" picture={picture} {...props} />;
}
