import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createDeviceServices } from '@/core/services/device/createDeviceServices';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL must be set when the app is built.');

const services = createDeviceServices(serverUrl);

registerRootComponent(() => <App services={services} />);
