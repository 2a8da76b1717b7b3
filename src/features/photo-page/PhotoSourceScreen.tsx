import { Image } from 'expo-image';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Focus from 'lucide-react-native/icons/focus';
import Heart from 'lucide-react-native/icons/heart';
import ImageIcon from 'lucide-react-native/icons/image';
import Sun from 'lucide-react-native/icons/sun';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { View } from 'react-native';

import type { PhotoOrigin } from '@/core/services/photos';
import { Artwork } from '@/core/ui/Artwork';
import { Button } from '@/core/ui/Button';
import { FactList, type Fact } from '@/core/ui/FactList';
import { IconButton } from '@/core/ui/IconButton';
import { ListItem } from '@/core/ui/ListItem';
import { OfflineBanner } from '@/core/ui/OfflineBanner';
import { Panel } from '@/core/ui/Panel';
import { Screen } from '@/core/ui/Screen';
import { Text } from '@/core/ui/Text';
import { useLayout } from '@/core/ui/theme';
import { useCreditCheck } from '@/features/billing/useCreditCheck';
import type { Child } from '@/features/children/queries';
import { WithSelectedChild } from '@/features/children/WithSelectedChild';
import { PhotoProblemNotice } from '@/features/photos/PhotoProblemNotice';

import { usePagePhotoPicker } from './usePagePhotoPicker';
import { usePhotoDraft } from './usePhotoDraft';

const TIPS: Fact[] = [
  {
    icon: Heart,
    title: 'Pick a favorite',
    text: 'Your child, a pet, a toy, or a drawing on paper.',
  },
  { icon: Focus, title: 'Get close', text: 'Big, clear faces that look at the camera work best.' },
  { icon: Sun, title: 'Find the light', text: 'Daylight gives the cleanest lines.' },
];

function DraftItem() {
  const { draft, getFileUri, discardDraft } = usePhotoDraft();
  if (!draft) return null;
  const uri = getFileUri(draft.uploadPath ?? draft.sourcePath);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <ListItem
          label="Continue with this photo"
          picture={
            <Image source={uri} alt="" style={{ width: 48, height: 48, borderRadius: 12 }} />
          }
          onPress={() => router.navigate('/photo-page/crop')}
        />
      </View>
      <IconButton
        icon={Trash2}
        accessibilityLabel="Remove this photo"
        onPress={() => void discardDraft()}
      />
    </View>
  );
}

function PhotoSource({ child }: { child: Child }) {
  const { pickPhoto, problem, busyOrigin } = usePagePhotoPicker();
  const checkCredit = useCreditCheck('page');
  const { height } = useLayout();

  async function startPick(origin: PhotoOrigin) {
    if (await checkCredit()) await pickPhoto(origin);
  }

  return (
    <Screen
      header={{ title: 'Photo Page', subtitle: `For ${child.name}` }}
      footer={
        <>
          <Button
            label="Choose a photo"
            icon={ImageIcon}
            isLoading={busyOrigin === 'library'}
            onPress={() => void startPick('library')}
          />
          <Button
            label="Take a photo"
            icon={Camera}
            variant="secondary"
            isLoading={busyOrigin === 'camera'}
            onPress={() => void startPick('camera')}
          />
        </>
      }
    >
      <OfflineBanner message="Pick and crop a photo now, and create the page once you’re connected." />
      <PhotoProblemNotice problem={problem} />
      <DraftItem />
      <Panel>
        <Artwork name="tilePhoto" height={height / 5} />
        <Text variant="title" role="heading" className="text-center">
          For the best page
        </Text>
        <FactList facts={TIPS} />
      </Panel>
    </Screen>
  );
}

export function PhotoSourceScreen() {
  return (
    <WithSelectedChild title="Photo Page">
      {(child) => <PhotoSource child={child} />}
    </WithSelectedChild>
  );
}
