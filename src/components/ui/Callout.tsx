import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  SEVERITY_COLORS,
  spacing,
  useTheme,
  type Severity,
} from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface CalloutProps {
  icon: LucideIcon;
  text: string;
  severity: Severity;
}

/** One tinted line of status or validation text. */
export function Callout({ icon, text, severity }: CalloutProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = SEVERITY_COLORS[severity];
  return (
    <View style={[styles.callout, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
      <Text variant="label" color={foreground} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.input,
  },
  text: { flex: 1 },
});
