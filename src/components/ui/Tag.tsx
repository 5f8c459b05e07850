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

export interface TagProps {
  label: string;
  severity?: Severity;
  icon?: LucideIcon;
}

export function Tag({
  label,
  severity = 'neutral',
  icon,
}: TagProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = SEVERITY_COLORS[severity];
  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} size="sm" color={foreground} />}
      <Text variant="tag" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
});
