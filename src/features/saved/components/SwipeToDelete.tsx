import Trash2 from 'lucide-react-native/icons/trash-2';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Icon, Text, Touchable } from '../../../components/ui';
import { createStylesHook, radii, spacing } from '../../../theme';

interface DeleteButtonProps {
  progress: SharedValue<number>;
  onPress: () => void;
}

/** Hidden from screen readers, which use the card's accessibility action. */
function DeleteButton({ progress, onPress }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  // A pressed card is translucent, so the button behind it must be invisible.
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
  }));
  return (
    <Animated.View aria-hidden style={fadeStyle}>
      <Touchable
        accessibilityLabel={t('saved.remove')}
        onPress={onPress}
        style={styles.button}
      >
        <Icon icon={Trash2} color="onPrimary" />
        <Text variant="caption" weight="bold" color="onPrimary">
          {t('saved.remove')}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

export function SwipeToDelete({
  onDelete,
  children,
}: PropsWithChildren<{ onDelete: () => void }>): ReactElement {
  return (
    <ReanimatedSwipeable
      overshootRight={false}
      childrenContainerStyle={useStyles().content}
      renderRightActions={progress => (
        <DeleteButton progress={progress} onPress={onDelete} />
      )}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const useStyles = createStylesHook(colors => ({
  content: { marginHorizontal: spacing.lg },
  button: {
    flex: 1,
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginLeft: -spacing.sm,
    marginRight: spacing.lg,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
  },
}));
