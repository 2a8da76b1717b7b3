import { Image } from 'expo-image';
import Undo from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Schemas } from '@/core/api/types';
import type { Size } from '@/core/geometry';
import { Button } from '@/core/ui/Button';
import { Dialog } from '@/core/ui/Dialog';
import { IconButton } from '@/core/ui/IconButton';
import { StepProgress } from '@/core/ui/StepProgress';
import { useLayout } from '@/core/ui/theme';

/** Each fits one line on the narrowest phone, so that the photo stays still between taps. */
const INSTRUCTIONS = ['Tap one eye', 'Now the other', 'Now the nose', 'All set!'];

interface PetFaceDialogProps {
  photoUri: string;
  photoSize: Size;
  onDone: (points: Schemas['PetFacePoints']) => void;
  onClose: () => void;
}

export function PetFaceDialog({ photoUri, photoSize, onDone, onClose }: PetFaceDialogProps) {
  const { height: windowHeight } = useLayout();
  const [points, setPoints] = useState<Schemas['PhotoPoint'][]>([]);
  const [width, setWidth] = useState(1);
  const aspectRatio = photoSize.width / photoSize.height;
  const [firstEye, secondEye, nose] = points;

  const tap = Gesture.Tap()
    .runOnJS(true)
    .enabled(!nose)
    .onEnd(({ x, y }) => setPoints([...points, { x: x / width, y: (y * aspectRatio) / width }]));

  return (
    <Dialog title={INSTRUCTIONS[points.length] ?? ''} onClose={onClose}>
      <StepProgress step={points.length + 1} stepCount={INSTRUCTIONS.length} />
      <GestureDetector gesture={tap}>
        <View
          testID="pet-photo"
          collapsable={false}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          className="w-full self-center overflow-hidden rounded-card"
          style={{ aspectRatio, maxWidth: (windowHeight / 2) * aspectRatio }}
        >
          <Image
            source={photoUri}
            accessible
            accessibilityLabel="Your pet"
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
          {points.map(({ x, y }, index) => (
            <View
              key={index}
              className="absolute -ml-2.5 -mt-2.5 size-5 rounded-full border-card border-white bg-primary"
              style={{ left: `${x * 100}%`, top: `${y * 100}%` }}
            />
          ))}
        </View>
      </GestureDetector>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon={Undo}
          accessibilityLabel="Undo"
          isDisabled={!firstEye}
          onPress={() => setPoints(points.slice(0, -1))}
        />
        <Button
          label="Draw this face"
          className="flex-1"
          isDisabled={!nose}
          onPress={() => firstEye && secondEye && nose && onDone({ firstEye, secondEye, nose })}
        />
      </View>
    </Dialog>
  );
}
