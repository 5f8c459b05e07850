import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  radii,
  SEVERITY_COLORS,
  sizes,
  useTheme,
  type Severity,
} from '../../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  severity?: Severity;
}

export function IconTile({
  icon,
  severity = 'neutral',
}: IconTileProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = SEVERITY_COLORS[severity];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
});
