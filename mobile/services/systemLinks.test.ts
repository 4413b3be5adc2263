import { Linking } from 'react-native';

import { deviceSystemLinks } from './systemLinks';

describe('deviceSystemLinks', () => {
  it('opens the app’s settings', async () => {
    await deviceSystemLinks.openSettings();
    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it('rejects when no app can open a URL', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No Activity found'));
    await expect(deviceSystemLinks.openUrl('https://example.com')).rejects.toThrow(
      'No Activity found',
    );
  });
});
