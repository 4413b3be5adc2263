import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { deviceConnectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function subscribeWithState(initialState: object) {
  const listener = jest.fn();
  const remove = jest.fn();
  jest.mocked(getNetworkStateAsync).mockResolvedValue(initialState);
  jest.mocked(addNetworkStateListener).mockReturnValue({ remove });
  const unsubscribe = deviceConnectivity.subscribe(listener);
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;
  return { listener, remove, unsubscribe, emitState };
}

describe('deviceConnectivity', () => {
  it('counts a network without internet as online', async () => {
    const { listener } = subscribeWithState({ isConnected: true, isInternetReachable: false });
    await Promise.resolve();
    expect(listener.mock.calls).toEqual([[true]]);
  });

  it('drops the initial state when a change arrives first', async () => {
    const { listener, emitState } = subscribeWithState({ isConnected: true });
    emitState({ isConnected: false });
    await Promise.resolve();
    expect(listener.mock.calls).toEqual([[false]]);
  });

  it('removes the native listener on unsubscribe', () => {
    const { remove, unsubscribe } = subscribeWithState({ isConnected: true });
    unsubscribe();
    expect(remove).toHaveBeenCalled();
  });
});
