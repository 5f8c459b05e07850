import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import {
  createStylesHook,
  FLOATING_SHADOW,
  radii,
  sizes,
  spacing,
} from '../../theme';
import { Button, type Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

interface ToastOptions {
  message: string;
  severity?: 'success' | 'warning' | 'danger';
  action?: Action;
}

export function showToast(options: ToastOptions): void {
  // The library raises a toast above the keyboard only on iOS.
  Keyboard.dismiss();
  Toast.show({
    type: 'message',
    props: options,
    visibilityTime: options.action ? DURATION_WITH_ACTION_MS : DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(options.message);
}

function ToastMessage({
  message,
  severity = 'success',
  action,
}: ToastOptions): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <View style={styles.message}>
        <Icon
          icon={severity === 'success' ? CircleCheck : CircleAlert}
          color={severity}
        />
        <Text variant="label" style={styles.text}>
          {message}
        </Text>
      </View>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// A hidden toast stays mounted off screen, where a screen reader would find it.
const TOAST_CONFIG: ToastConfig = {
  message: ({ isVisible, props }) => (
    <View aria-hidden={!isVisible} style={{ alignSelf: 'stretch' }}>
      <ToastMessage {...props} />
    </View>
  ),
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <Toast
      type="message"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={bottom + sizes.tabBar + spacing.md}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: spacing.lg,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.raisedBackground,
    boxShadow: FLOATING_SHADOW,
  },
  message: {
    flexGrow: 1,
    flexBasis: 115,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
}));
