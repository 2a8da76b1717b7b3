import { createContext, use } from 'react';

import type { Billing } from './billing';
import type { FileStore } from './fileStore';
import type { PhotoEditor, PhotoPicker } from './photos';
import type { Printer } from './printer';

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface Network {
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  watchConnection(listener: (isConnected: boolean) => void): () => void;
}

export interface Links {
  openUrl(url: string): Promise<void>;
  openAppSettings(): Promise<void>;
}

/** Everything outside the app that an entry point hands in. */
export interface Services {
  serverUrl: string;
  fetch: typeof fetch;
  tokenStore: TokenStore;
  fileStore: FileStore;
  network: Network;
  photoPicker: PhotoPicker;
  photoEditor: PhotoEditor;
  printer: Printer;
  billing: Billing;
  links: Links;
  /** Removes the copies of photos and pages that device modules keep in their caches. */
  clearCaches(): Promise<void>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside ServicesContext.');
  return services;
}
