import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { iconSizes, useTheme, type ColorName } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  color?: ColorName;
  isFilled?: boolean;
}

export const Icon = memo(function Icon({
  icon: IconComponent,
  size = 'md',
  color = 'secondaryText',
  isFilled,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <IconComponent
      size={iconSizes[size]}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={styles.icon}
    />
  );
});

const styles = StyleSheet.create({ icon: { flexShrink: 0 } });
