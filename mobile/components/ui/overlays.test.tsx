import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, render, renderHook, screen } from '@testing-library/react-native';
import { createRef, useState } from 'react';

import { pressButton } from '@/test/interactions';

import {
  ActionSheet,
  DiscardGuard,
  ScreenHeader,
  Text,
  ToastProvider,
  useSheetAction,
  useToast,
} from '.';

const onPress = jest.fn();

beforeEach(() => onPress.mockClear());

it('useSheetAction waits until the sheet has closed', async () => {
  const { result } = await renderHook(() => useSheetAction(jest.fn()));
  result.current.closeThenRun(onPress);
  expect(onPress).not.toHaveBeenCalled();
  result.current.runPendingAction();
  expect(onPress).toHaveBeenCalledTimes(1);
});

describe('ActionSheet', () => {
  function PhotoSheet() {
    const [isVisible, setIsVisible] = useState(true);
    return (
      <ActionSheet
        title="Photo"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        actions={[{ label: 'Take photo', onPress }]}
      />
    );
  }

  it.each([
    ['Take photo', 1],
    ['Cancel', 0],
  ])('closes on %s and runs %i actions', async (label, expectedCallCount) => {
    await render(<PhotoSheet />);
    await pressButton(label);
    expect(screen.queryByText('Photo')).toBeNull();
    expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
  });
});

describe('a toast', () => {
  beforeEach(async () => {
    jest.useFakeTimers();
    const { result } = await renderHook(useToast, { wrapper: ToastProvider });
    await act(() =>
      result.current({ message: 'Step removed', action: { label: 'Undo', onPress } }),
    );
  });
  afterEach(() => jest.useRealTimers());

  it('closes when its action runs', async () => {
    await pressButton('Undo');
    expect(onPress).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Step removed')).toBeNull();
  });

  it('closes after a timeout', async () => {
    expect(screen.getByText('Step removed')).toBeOnTheScreen();
    await act(() => jest.advanceTimersByTime(7000));
    expect(screen.queryByText('Step removed')).toBeNull();
  });
});

describe('DiscardGuard', () => {
  const Stack = createStackNavigator();
  const guardRef = createRef();

  function renderForm(isDirty: boolean) {
    return render(
      <NavigationContainer initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
          <Stack.Screen name="List">{() => <Text>The list</Text>}</Stack.Screen>
          <Stack.Screen name="Form">
            {() => (
              <>
                <ScreenHeader title="The form" />
                <DiscardGuard ref={guardRef} isDirty={isDirty} />
              </>
            )}
          </Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>,
    );
  }

  it('lets an unchanged form close', async () => {
    await renderForm(false);
    await pressButton('Back');
    expect(await screen.findByText('The list')).toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 'The form'],
    ['Discard changes', 'The list'],
  ])('answers %j by showing %j', async (label, expectedText) => {
    await renderForm(true);
    await pressButton('Back');
    await pressButton(label);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lets a saved form close without asking', async () => {
    await renderForm(true);
    guardRef.current.allowLeaving();
    await pressButton('Back');
    expect(await screen.findByText('The list')).toBeOnTheScreen();
  });
});
