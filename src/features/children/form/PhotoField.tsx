import { randomUUID } from 'expo-crypto';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { ActivityIndicator, View } from 'react-native';

import { useServices } from '@/core/services/services';
import { useAccountFiles } from '@/core/storage/accountFiles';
import { IconButton } from '@/core/ui/IconButton';
import { Text } from '@/core/ui/Text';
import { colors } from '@/core/ui/theme';
import { getCenteredCrop, roundCrop } from '@/features/photos/cropGeometry';
import { getUploadSize } from '@/features/photos/photoLimits';
import { PhotoProblemNotice } from '@/features/photos/PhotoProblemNotice';
import {
  usePhotoPicker,
  type StoredPickerState,
  type ValidPhoto,
} from '@/features/photos/usePhotoPicker';

import { Avatar } from '../Avatar';
import type { FormPhoto } from './childForm';

export const FORM_PHOTO_DIRECTORY = 'profilePhotos';

interface FormAvatarProps {
  name: string;
  photo: FormPhoto | null;
  size: number;
}

export function FormAvatar({ name, photo, size }: FormAvatarProps) {
  const files = useAccountFiles();
  const localUri = photo?.localPath && files.getUri(photo.localPath);
  return <Avatar name={name.trim() || '?'} size={size} photoId={photo?.id} localUri={localUri} />;
}

interface PhotoFieldProps {
  name: string;
  value: FormPhoto | null;
  onChange: (photo: FormPhoto | null) => void;
  pickerState: StoredPickerState;
}

export function PhotoField({ name, value, onChange, pickerState }: PhotoFieldProps) {
  const files = useAccountFiles();
  const { photoEditor } = useServices();

  async function savePhoto({ uri, size }: ValidPhoto) {
    const crop = roundCrop(getCenteredCrop(size), size);
    const localPath = `${FORM_PHOTO_DIRECTORY}/${randomUUID()}.jpg`;
    await files.writeFile(localPath, await photoEditor.renderJpeg(uri, crop, getUploadSize(crop)));
    onChange({ localPath });
  }
  const { pickPhoto, problem, busyOrigin } = usePhotoPicker(pickerState, savePhoto);

  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <FormAvatar name={name} photo={value} size={80} />
        <View className="flex-1 gap-1.5">
          <Text variant="heading">
            Photo{' '}
            <Text variant="caption" color="muted">
              (optional)
            </Text>
          </Text>
          <View className="flex-row gap-2">
            <IconButton
              icon={Camera}
              accessibilityLabel="Take a photo"
              color="accent"
              onPress={() => void pickPhoto('camera')}
            />
            <IconButton
              icon={ImageIcon}
              accessibilityLabel="Choose a photo"
              color="accent"
              onPress={() => void pickPhoto('library')}
            />
            {busyOrigin && <ActivityIndicator color={colors.accent} />}
            {!busyOrigin && value && (
              <IconButton
                icon={Trash2}
                accessibilityLabel="Remove the photo"
                onPress={() => onChange(null)}
              />
            )}
          </View>
        </View>
      </View>
      <PhotoProblemNotice problem={problem} />
    </View>
  );
}
