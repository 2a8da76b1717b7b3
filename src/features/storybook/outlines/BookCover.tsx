import { View } from 'react-native';

import { ServerImage } from '@/core/ui/ServerImage';

const BINDING_CLASSES = ['bg-pink', 'bg-teal', 'bg-violet'];

interface BookCoverProps {
  requestId: string;
  outlineIndex: number;
  width: number;
}

/** An outline's picture on a colored binding with a spine. */
export function BookCover({ requestId, outlineIndex, width }: BookCoverProps) {
  const margin = width * 0.06;
  const spineWidth = width * 0.08;
  const pictureSize = width - spineWidth - 2 * margin;
  return (
    <View
      aria-hidden
      className={`flex-row items-center overflow-hidden ${BINDING_CLASSES[outlineIndex % BINDING_CLASSES.length]}`}
      style={{ width, height: width * 1.06, borderRadius: margin * 1.5 }}
    >
      <View className="h-full bg-ink/20" style={{ width: spineWidth }} />
      <View className="overflow-hidden bg-white" style={{ margin, borderRadius: margin }}>
        <ServerImage
          path={`/stories/${requestId}/covers/${outlineIndex}`}
          // A disk cache would keep the child's pictures after sign-out.
          cachePolicy="memory"
          style={{ width: pictureSize, height: pictureSize }}
        />
      </View>
    </View>
  );
}
