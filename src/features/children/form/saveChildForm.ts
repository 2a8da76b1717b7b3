import { hasErrorCode, unwrapResponse } from '@/core/api/errors';
import type { Api } from '@/core/api/useApi';
import type { FileStore } from '@/core/services/fileStore';
import { uploadPhoto } from '@/features/photos/uploadPhoto';

import type { CharacterForm, ChildForm, FormPhoto } from './childForm';

async function savePhoto(api: Api, files: FileStore, photo: FormPhoto | null) {
  if (photo?.localPath) photo.id ??= await uploadPhoto(api, files, photo.localPath);
  return photo?.id;
}

async function saveCharacter(
  api: Api,
  files: FileStore,
  childId: string,
  character: CharacterForm,
) {
  const { id, photo, ...fields } = character;
  const body = { ...fields, photoId: await savePhoto(api, files, photo) };
  const saved = await unwrapResponse(
    id
      ? api.PUT('/characters/{id}', { params: { path: { id } }, body })
      : api.POST('/children/{id}/characters', { params: { path: { id: childId } }, body }),
  );
  character.id = saved.id;
}

async function deleteCharacter(api: Api, id: string) {
  try {
    await unwrapResponse(api.DELETE('/characters/{id}', { params: { path: { id } } }));
  } catch (error) {
    if (!hasErrorCode(error, 'notFound')) throw error;
  }
}

/**
 * Saves the child, its photos and its characters, and resolves to the child's id. Each new id is
 * written into `form`, so that saving it again after a failure creates nothing twice.
 */
export async function saveChildForm(api: Api, files: FileStore, form: ChildForm): Promise<string> {
  const { id, photo, characters, removedCharacterIds, ...fields } = form;
  const body = { ...fields, avatarPhotoId: await savePhoto(api, files, photo) };
  const child = await unwrapResponse(
    id
      ? api.PUT('/children/{id}', { params: { path: { id } }, body })
      : api.POST('/children', { body }),
  );
  form.id = child.id;
  for (const characterId of removedCharacterIds) await deleteCharacter(api, characterId);
  for (const character of characters) await saveCharacter(api, files, child.id, character);
  return child.id;
}
