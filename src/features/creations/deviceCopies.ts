import { createContext, use } from 'react';

import { createAuthorizationHeaders, type Api } from '@/core/api/useApi';
import type { FileStore } from '@/core/services/fileStore';

import { ColoringStore } from './storage/ColoringStore';
import { PageFiles } from './storage/PageFiles';
import { DeviceSync } from './sync/DeviceSync';

/** What the device holds of the signed-in account's creations, and what keeps it current. */
export interface DeviceCopies {
  colorings: ColoringStore;
  pageFiles: PageFiles;
  sync: DeviceSync;
}

type Dependencies = { api: Api; files: FileStore; serverUrl: string; token: string };

export function createDeviceCopies({ api, files, serverUrl, token }: Dependencies): DeviceCopies {
  const colorings = new ColoringStore(files);
  const headers = createAuthorizationHeaders(token);
  const pageFiles = new PageFiles(files, { url: serverUrl, headers });
  return { colorings, pageFiles, sync: new DeviceSync(api, colorings, pageFiles) };
}

export const DeviceCopiesContext = createContext<DeviceCopies | null>(null);

export function useDeviceCopies(): DeviceCopies {
  const deviceCopies = use(DeviceCopiesContext);
  if (!deviceCopies) throw new Error('useDeviceCopies was called outside CreationsProvider.');
  return deviceCopies;
}
