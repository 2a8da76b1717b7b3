import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickedPhoto } from '../photos';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function toPickedPhoto(result: ImagePicker.ImagePickerResult): PickedPhoto | null {
  const asset = result.assets?.[0];
  return asset ? { uri: asset.uri, byteCount: asset.fileSize } : null;
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(origin) {
    // The system's library picker needs no permission.
    if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const photo = toPickedPhoto(await launchPicker(PICKER_OPTIONS));
    return photo ? { status: 'picked', photo } : { status: 'cancelled' };
  },

  async getPendingPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickedPhoto(result) : null;
  },
};
