import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TextButton, type Action } from './Button';
import { InverseSurface } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const shortDurationMs = 3500;
const longDurationMs = 7000;
/** Clears the tab bar or a pinned footer button. */
const bottomOffset = 84;

const toastIcons = {
  success: { name: 'checkmark-circle', color: 'primary' },
  info: { name: 'information-circle', color: 'info' },
  danger: { name: 'alert-circle', color: 'danger' },
} as const;

interface ToastOptions {
  message: string;
  tone?: keyof typeof toastIcons;
  action?: Action;
}

type ShowToast = (toast: ToastOptions) => void;

const ToastContext = createContext<ShowToast | null>(null);
const VisibleToastContext = createContext<ToastOptions | null>(null);

export function useVisibleToast(): ToastOptions | null {
  return useContext(VisibleToastContext);
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}

function Toast({
  message,
  tone = 'success',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="status"
      pointerEvents={action ? 'auto' : 'none'}
      className="mx-gutter"
      style={{ marginBottom: insets.bottom + bottomOffset }}
    >
      <InverseSurface className="min-h-control flex-row items-center gap-3 rounded-field px-4">
        <Icon {...toastIcons[tone]} />
        <Text variant="label" className="flex-1 py-3">
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="primary"
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </InverseSurface>
    </View>
  );
}

/** Shows one toast at a time; a new one replaces it. */
export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastOptions | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.tone === 'danger' ? longDurationMs : shortDurationMs;
    const timeout = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  return (
    <ToastContext.Provider value={setToast}>
      <VisibleToastContext.Provider value={toast}>{children}</VisibleToastContext.Provider>
      {/* Always mounted, because it ignores a keyboard that opened before it mounted. */}
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, { justifyContent: 'flex-end' }]}
      >
        {toast && <Toast {...toast} onDismiss={() => setToast(null)} />}
      </KeyboardAvoidingView>
    </ToastContext.Provider>
  );
}
