import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  StyleSheet,
  TextInput,
} from 'react-native';

import { Notice, ScreenHeader, Text, TextField, ToastProvider, useToast } from '.';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';

const isIos = Platform.OS === 'ios';

function fireLayout(element, height) {
  return fireEvent(element, 'layout', { persist() {}, nativeEvent: { layout: { y: 0, height } } });
}

beforeEach(() => jest.clearAllMocks());

it('shows a toast above a keyboard that is already open', async () => {
  const { result } = await renderHook(useToast, { wrapper: ToastProvider });
  await act(() =>
    DeviceEventEmitter.emit(isIos ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: 500, height: 300 },
    }),
  );
  await act(() => result.current({ message: 'Not saved' }));
  await fireLayout(screen.root, 800);
  expect(StyleSheet.flatten(screen.root.props.style).paddingBottom).toBe(300);
});

it.each([
  ['a field error', <TextField key="field" label="Hours" error="Enter a number." />],
  ['a danger notice', <Notice key="notice" tone="danger" message="Enter a number." />],
])('announces %s to screen readers', async (_description, element) => {
  await render(element);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Enter a number.');
});

if (isIos) {
  it.each([
    ['scrolls to an input under the keyboard', 600, 112, [[{ y: 440 }]]],
    ['shows the top of an input taller than the viewport', 600, 400, [[{ y: 600 }]]],
    ['does not move a visible input', 100, 50, []],
  ])('KeyboardAwareScrollView %s', async (_description, top, height, expectedCalls) => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, top, 280, height),
    });
    const ref = createRef();
    await render(<KeyboardAwareScrollView ref={ref} testID="form" />);
    const scrollView = screen.getByTestId('form');
    // React Native's ScrollView mock does not assign `innerViewRef`.
    scrollView.props.innerViewRef.current = {};
    await fireLayout(scrollView, 300);
    expect(ref.current.scrollTo.mock.calls).toEqual(expectedCalls);
  });
} else {
  describe('the Android back button', () => {
    const Stack = createStackNavigator();
    const navigationRef = createNavigationContainerRef();
    const onBack = jest.fn();

    async function pressBackOnRoutes(...names) {
      await render(
        <NavigationContainer ref={navigationRef}>
          <Stack.Navigator screenOptions={{ headerShown: false, animation: 'none' }}>
            <Stack.Screen name="List">{() => <Text>The list</Text>}</Stack.Screen>
            <Stack.Screen name="Step">
              {() => <ScreenHeader title="Step 2" onBack={onBack} />}
            </Stack.Screen>
          </Stack.Navigator>
        </NavigationContainer>,
      );
      for (const name of names) await act(() => navigationRef.navigate(name));
      await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    }

    it('calls onBack instead of removing the screen', async () => {
      await pressBackOnRoutes('Step');
      expect(onBack).toHaveBeenCalledTimes(1);
      expect(screen.getByText('Step 2')).toBeOnTheScreen();
    });

    it('ignores the onBack of an unfocused screen', async () => {
      await pressBackOnRoutes('Step', 'List');
      expect(await screen.findByText('Step 2')).toBeOnTheScreen();
      expect(onBack).not.toHaveBeenCalled();
    });
  });
}
