import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useToday } from './clock';

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 9, 23, 59, 30) }));
afterEach(() => jest.useRealTimers());

describe('useToday', () => {
  it('moves to the new day at midnight', async () => {
    const { result } = await renderHook(useToday);
    await act(() => jest.advanceTimersByTime(30_000));
    expect(result.current).toBe('2027-01-10');
  });

  it('moves to the new day when the app resumes', async () => {
    const { result } = await renderHook(useToday);
    const [, emitChange] = jest.mocked(AppState.addEventListener).mock.lastCall!;
    jest.setSystemTime(new Date(2027, 0, 12, 8));
    await act(() => emitChange('active'));
    expect(result.current).toBe('2027-01-12');
  });
});
