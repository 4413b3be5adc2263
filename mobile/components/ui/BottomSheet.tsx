import { useVisibleToast } from './Toast';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import {
  Animated,
  Easing,
  KeyboardAvoidingView,
  Modal,
  PanResponder,
  Platform,
  Pressable,
  View,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconContainer, type IconName } from './Icon';
import { KeyboardAwareScrollView } from './KeyboardAwareScrollView';
import { Text } from './Text';
import { ThemeScope, useTheme } from './ThemeProvider';
import type { Tone } from './tones';

const slideDurationMs = 280;
const slideDistance = 320;
const dismissDragDistance = 80;

export interface SheetProps {
  title: string;
  isVisible: boolean;
  /** Asks the owner to set `isVisible` to false. */
  onClose: () => void;
}

interface BottomSheetProps extends SheetProps {
  /** Runs once the sheet has left the screen, when another modal can be presented. */
  onClosed?: () => void;
  icon?: IconName;
  tone?: Tone;
  /** Set to false when `children` scroll by themselves. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

/** Repeats a failure that occurs while the sheet is open, because a modal covers the toast. */
function CoveredFailure(): ReactElement | null {
  const toast = useVisibleToast();
  const [toastAtOpening] = useState(toast);
  if (toast?.tone !== 'danger' || toast === toastAtOpening) return null;
  return (
    <Text variant="label" color="danger" className="px-gutter pt-3">
      {toast.message}
    </Text>
  );
}

function SheetPanel({
  title,
  isVisible,
  onClose,
  icon,
  tone,
  isScrollable = true,
  footer,
  children,
}: BottomSheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hiddenOffset = useReducedMotion() ? 0 : slideDistance;
  const [translateY] = useState(() => new Animated.Value(hiddenOffset));

  useEffect(() => {
    Animated.timing(translateY, {
      toValue: isVisible ? 0 : hiddenOffset,
      duration: slideDurationMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [isVisible, hiddenOffset, translateY]);

  const dragResponder = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease: (_, { dy }) => {
          Animated.spring(translateY, { toValue: 0, bounciness: 0, useNativeDriver: true }).start();
          if (dy > dismissDragDistance) onClose();
        },
      }),
    [onClose, translateY],
  );

  return (
    <Animated.View
      style={{ flexShrink: 1, marginTop: insets.top + 44, transform: [{ translateY }] }}
    >
      <View
        onAccessibilityEscape={onClose}
        className="shrink rounded-t-sheet bg-surface"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <View className="gap-3 px-gutter pb-2 pt-2.5" {...dragResponder.panHandlers}>
          <View className="mb-1 h-1 w-10 self-center rounded-full bg-border" />
          {icon && <IconContainer icon={icon} tone={tone} />}
          <Text variant="subheading" role="heading">
            {title}
          </Text>
        </View>
        {isScrollable ? (
          <KeyboardAwareScrollView
            contentContainerClassName="gap-4 px-gutter"
            alwaysBounceVertical={false}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View className="shrink gap-4 px-gutter">{children}</View>
        )}
        <CoveredFailure />
        {footer ? <View className="gap-3 px-gutter pt-4">{footer}</View> : null}
      </View>
    </Animated.View>
  );
}

export function BottomSheet(props: BottomSheetProps): ReactElement {
  const { title, isVisible, onClose, onClosed } = props;
  const theme = useTheme();
  const wasVisible = useRef(isVisible);

  // Android's Modal has no `onDismiss`. Its dialog is removed as soon as `visible` is false.
  useEffect(() => {
    if (Platform.OS === 'android' && wasVisible.current && !isVisible) onClosed?.();
    wasVisible.current = isVisible;
  }, [isVisible, onClosed]);

  return (
    <Modal
      aria-label={title}
      visible={isVisible}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <ThemeScope theme={theme} className="flex-1">
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          className="absolute inset-0 bg-scrim outline-none"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end' }}
        >
          <SheetPanel {...props} />
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
