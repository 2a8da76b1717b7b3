import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import type { Rectangle } from '@/core/geometry';
import { useServices } from '@/core/services/services';
import { useAccountFiles } from '@/core/storage/accountFiles';
import { useStoredValue } from '@/core/storage/storedValues';
import { getCenteredCrop } from '@/features/photos/cropGeometry';
import { getUploadSize } from '@/features/photos/photoLimits';
import type { ValidPhoto } from '@/features/photos/usePhotoPicker';

const DRAFT_DIRECTORY = 'photoDraft';

const sizeSchema = z.object({ width: z.number(), height: z.number() });
const draftSchema = z.object({
  sourcePath: z.string(),
  size: sizeSchema,
  crop: sizeSchema.extend({ x: z.number(), y: z.number() }),
  /** The cropped JPEG, once the crop has been confirmed. */
  uploadPath: z.string().optional(),
});

export type PhotoDraft = z.infer<typeof draftSchema>;

// File names are unique, because pictures and uploads are cached by path.
const createDraftPath = () => `${DRAFT_DIRECTORY}/${randomUUID()}.jpg`;

/** The photo being worked on. It stays on the device until it becomes a page or is replaced. */
export function usePhotoDraft() {
  const files = useAccountFiles();
  const { photoEditor } = useServices();
  const [draft, setDraft] = useStoredValue('photoDraft', draftSchema);

  async function discardDraft(): Promise<void> {
    setDraft(undefined);
    await files.deletePath(DRAFT_DIRECTORY);
  }

  async function startDraft({ uri, size }: ValidPhoto): Promise<void> {
    await discardDraft();
    const sourcePath = createDraftPath();
    await files.importFile(uri, sourcePath);
    setDraft({ sourcePath, size, crop: getCenteredCrop(size) });
  }

  async function saveCrop(current: PhotoDraft, crop: Rectangle): Promise<void> {
    const sourceUri = files.getUri(current.sourcePath);
    const uploadPath = createDraftPath();
    await files.writeFile(
      uploadPath,
      await photoEditor.renderJpeg(sourceUri, crop, getUploadSize(crop)),
    );
    setDraft({ ...current, crop, uploadPath });
    if (current.uploadPath) await files.deletePath(current.uploadPath);
  }

  return { draft, startDraft, saveCrop, discardDraft, getFileUri: files.getUri };
}
