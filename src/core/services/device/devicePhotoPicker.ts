import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker, PickResult } from '../photos';

const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: 'images', quality: 1 };

function toPickResult(result: ImagePicker.ImagePickerResult): PickResult {
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };
  return { status: 'picked', photo: { uri: asset.uri, byteCount: asset.fileSize } };
}

export const devicePhotoPicker: PhotoPicker = {
  async pickPhoto(origin) {
    // The system's library picker needs no permission.
    if (origin === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      origin === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    return toPickResult(await launchPicker(PICKER_OPTIONS));
  },

  async getPendingResult() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? toPickResult(result) : { status: 'cancelled' };
  },
};
