import Trash2 from 'lucide-react-native/icons/trash-2';
import { useCallback, useState, type ReactElement } from 'react';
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

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** `isSwiped` is true from the start of a swipe until the row has closed. */
  children: (isSwiped: boolean) => ReactElement;
}

export function SwipeToDelete({
  onDelete,
  children,
}: SwipeToDeleteProps): ReactElement {
  const [isSwiped, setIsSwiped] = useState(false);
  // A new callback would rebuild the pan gesture during the swipe.
  const startSwipe = useCallback(() => setIsSwiped(true), []);
  const endSwipe = useCallback(() => setIsSwiped(false), []);

  return (
    <ReanimatedSwipeable
      overshootRight={false}
      onSwipeableOpenStartDrag={startSwipe}
      onSwipeableClose={endSwipe}
      childrenContainerStyle={useStyles().content}
      renderRightActions={progress => (
        <DeleteButton progress={progress} onPress={onDelete} />
      )}
    >
      {children(isSwiped)}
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
