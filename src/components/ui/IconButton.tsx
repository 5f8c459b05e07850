import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  createStylesHook,
  FLOATING_SHADOW,
  radii,
  sizes,
  type ColorName,
} from '../../theme';
import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: LucideIcon;
  color?: ColorName;
  isFilled?: boolean;
  /** Draws a round surface with a shadow, for a button over a map. */
  isFloating?: boolean;
}

export function IconButton({
  icon,
  color = 'text',
  isFilled,
  isFloating,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      {...touchableProps}
      style={[styles.button, isFloating && styles.floating, style]}
    >
      <Icon icon={icon} size="lg" color={color} isFilled={isFilled} />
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
  floating: {
    borderRadius: radii.pill,
    backgroundColor: colors.raisedBackground,
    boxShadow: FLOATING_SHADOW,
  },
}));
