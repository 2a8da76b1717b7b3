import { Directory, Paths } from 'expo-file-system';

import type { Services } from '../services';
import { clearDeviceCaches } from './clearDeviceCaches';
import { createDeviceBilling } from './deviceBilling';
import { createDeviceFileStore } from './deviceFileStore';
import { deviceLinks } from './deviceLinks';
import { deviceNetwork } from './deviceNetwork';
import { devicePhotoEditor } from './devicePhotoEditor';
import { devicePhotoPicker } from './devicePhotoPicker';
import { devicePrinter } from './devicePrinter';
import { deviceTokenStore } from './deviceTokenStore';

export function createDeviceServices(serverUrl: string): Services {
  return {
    serverUrl,
    fetch: (input, init) => fetch(input, init),
    tokenStore: deviceTokenStore,
    fileStore: createDeviceFileStore(new Directory(Paths.document)),
    network: deviceNetwork,
    photoPicker: devicePhotoPicker,
    photoEditor: devicePhotoEditor,
    printer: devicePrinter,
    billing: createDeviceBilling(),
    links: deviceLinks,
    clearCaches: clearDeviceCaches,
  };
}
