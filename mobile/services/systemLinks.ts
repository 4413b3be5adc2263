import { Linking } from 'react-native';

export interface SystemLinks {
  /** Opens the app's page in the phone's Settings. */
  openSettings(): Promise<void>;
  openUrl(url: string): Promise<void>;
}

export const deviceSystemLinks: SystemLinks = {
  openSettings: () => Linking.openSettings(),
  openUrl: (url) => Linking.openURL(url),
};
