import type { ReactElement } from 'react';
import { Switch as NativeSwitch, type SwitchProps } from 'react-native';
import { useTheme } from '../../theme';

/** The platform's switch in the app's colours. */
export function Switch(props: SwitchProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      {...props}
      trackColor={{ false: colors.inactive, true: colors.primary }}
      thumbColor={colors.onPrimary}
    />
  );
}
