import { notificationAsync, selectionAsync } from 'expo-haptics';

import { deviceHaptics } from './haptics';

jest.mock('expo-haptics');

describe('deviceHaptics', () => {
  it('signals success with the success pattern', () => {
    jest.mocked(notificationAsync).mockResolvedValue();
    deviceHaptics.signalSuccess();
    expect(notificationAsync).toHaveBeenCalledWith('success');
  });

  it('signals a selection', () => {
    jest.mocked(selectionAsync).mockResolvedValue();
    deviceHaptics.signalSelection();
    expect(selectionAsync).toHaveBeenCalledTimes(1);
  });
});
