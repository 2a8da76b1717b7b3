import { unwrapResponse } from '@/core/api/errors';
import type { Api } from '@/core/api/useApi';
import type { FileStore } from '@/core/services/fileStore';

/** Uploads the JPEG at `path` and resolves to its photo id. The file stays, for another attempt. */
export async function uploadPhoto(api: Api, files: FileStore, path: string): Promise<string> {
  const photo = await unwrapResponse(
    api.PUT('/photos', {
      // The generated type of a binary field is string, so the serializer adds the file itself.
      body: { photo: path },
      bodySerializer() {
        const form = new FormData();
        form.append('photo', files.getBlob(path));
        return form;
      },
    }),
  );
  return photo.id;
}
