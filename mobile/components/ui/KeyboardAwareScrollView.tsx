import { useImperativeHandle, useRef, type ReactElement, type Ref, type RefObject } from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  type LayoutChangeEvent,
  type ScrollViewProps,
  type View,
} from 'react-native';

/** Leaves room for the hint or error below an input. */
const INPUT_BOTTOM_MARGIN = 28;

export interface KeyboardAwareScrollViewProps extends Omit<ScrollViewProps, 'onLayout'> {
  ref?: Ref<ScrollView>;
}

/** Keeps the focused input visible when the keyboard shrinks the viewport, as Android does natively. */
export function KeyboardAwareScrollView({
  ref,
  onScroll,
  ...scrollViewProps
}: KeyboardAwareScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollViewRef.current as ScrollView, []);

  function scrollToFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    if (!contentRef.current) return;
    // The callback does not run for an input outside `contentRef`.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const y = Math.min(top, top + height + INPUT_BOTTOM_MARGIN - layout.height);
        if (y > offsetRef.current) scrollViewRef.current?.scrollTo({ y });
      },
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollViewProps}
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      onLayout={Platform.OS === 'ios' ? scrollToFocusedInput : undefined}
      onScroll={(event) => {
        offsetRef.current = event.nativeEvent.contentOffset.y;
        onScroll?.(event);
      }}
    />
  );
}
