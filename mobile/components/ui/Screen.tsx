import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewProps,
} from './KeyboardAwareScrollView';

interface ScreenProps {
  header?: ReactNode;
  /** Pinned above the bottom safe area and the keyboard. */
  footer?: ReactNode;
  /** When false, `children` fill the screen with no gutter, as a virtualized list needs. */
  isScrollable?: boolean;
  /** Lets `children` draw under the status bar and to both edges. */
  isFullBleed?: boolean;
  scrollViewProps?: KeyboardAwareScrollViewProps;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isFullBleed = false,
  scrollViewProps,
  children,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isInsideTabs ? 0 : insets.bottom;

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={{ flex: 1 }}
    >
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: isFullBleed ? 0 : insets.top, paddingBottom: bottomInset }}
      >
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            className="flex-1"
            contentContainerClassName={isFullBleed ? 'grow pb-6' : 'grow gap-4 px-gutter pb-6 pt-1'}
            {...scrollViewProps}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer ? <View className="gap-2 px-gutter py-3">{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
