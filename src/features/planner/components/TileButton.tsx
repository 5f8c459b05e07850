import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { IconTile, Text, Touchable } from '../../../components/ui';
import {
  createStylesHook,
  MAX_BAR_FONT_SCALE,
  radii,
  sizes,
  type Severity,
} from '../../../theme';

interface TileButtonProps {
  icon: LucideIcon;
  severity: Severity;
  badgeCount?: number;
  accessibilityLabel: string;
  onPress: () => void;
}

export function TileButton({
  icon,
  severity,
  badgeCount = 0,
  ...touchableProps
}: TileButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable {...touchableProps} style={styles.button}>
      <IconTile icon={icon} severity={severity} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Text
            variant="tag"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {badgeCount}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
