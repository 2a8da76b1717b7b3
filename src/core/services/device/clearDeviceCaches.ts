import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/** The directories of expo-image-picker, expo-image-manipulator and expo-print, and shared PDFs. */
const PRIVATE_ENTRY_PATTERN = /^(ImagePicker|ImageManipulator|Print|.*\.pdf)$/;

export async function clearDeviceCaches(): Promise<void> {
  await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  for (const entry of Paths.cache.list()) {
    if (PRIVATE_ENTRY_PATTERN.test(entry.name)) entry.delete();
  }
}
