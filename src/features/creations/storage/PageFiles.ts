import { z } from 'zod';

import type { FileStore } from '@/core/services/fileStore';
import { pageDocumentSchema, type PageDocument } from '@/features/coloring/pageDocument';

import type { Creation, CreationPage, PageId } from '../types';
import { CREATIONS_DIRECTORY, getPageDataPath, getServerFilePath } from './paths';

const previewSchema = z.object({ revision: z.int(), dataUri: z.string() });

type Server = { url: string; headers: Record<string, string> };

/** The device's copies of the files that the server generated, which never change. */
export class PageFiles {
  private readonly files: FileStore;
  private readonly server: Server;

  constructor(files: FileStore, server: Server) {
    this.files = files;
    this.server = server;
  }

  listCreationIds(): string[] {
    return this.files.listNames(CREATIONS_DIRECTORY);
  }

  /** Downloads what offline use needs: every page, and the thumbnail of the first. */
  async downloadCreation({ id, pages }: Creation): Promise<void> {
    if (pages[0]) await this.ensureFile(id, pages[0].thumbnailFile);
    for (const page of pages) await this.ensureFile(id, page.pageFile);
  }

  async loadDocument(creationId: string, page: CreationPage): Promise<PageDocument> {
    const path = await this.ensureFile(creationId, page.pageFile);
    const json = await this.files.readText(path);
    if (json === null) throw new Error(`The page file at ${path} was deleted.`);
    return pageDocumentSchema.parse(JSON.parse(json));
  }

  async loadThumbnailUri(creationId: string, page: CreationPage): Promise<string> {
    return this.files.getUri(await this.ensureFile(creationId, page.thumbnailFile));
  }

  /** Returns the colored thumbnail of `revision`. `render` runs once for each revision. */
  async loadPreviewUri(pageId: PageId, revision: number, render: () => Promise<string>) {
    const path = getPageDataPath(pageId, 'preview');
    const json = await this.files.readText(path);
    const preview = json === null ? null : previewSchema.parse(JSON.parse(json));
    if (preview?.revision === revision) return preview.dataUri;
    const dataUri = await render();
    await this.files.writeFile(path, JSON.stringify({ revision, dataUri }));
    return dataUri;
  }

  private async ensureFile(creationId: string, fileName: string): Promise<string> {
    const path = getServerFilePath(creationId, fileName);
    if (!this.files.hasFile(path)) {
      const url = `${this.server.url}/creations/${creationId}/files/${fileName}`;
      await this.files.downloadFile(url, path, this.server.headers);
    }
    return path;
  }
}
