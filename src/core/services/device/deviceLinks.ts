import * as Linking from 'expo-linking';

import type { Links } from '../services';

export const deviceLinks: Links = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openAppSettings: () => Linking.openSettings(),
};
