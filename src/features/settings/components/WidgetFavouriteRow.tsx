import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { Icon, Text, Touchable, Switch } from '../../../components/ui';
import {
  createLocationLabel,
  getDistinctTown,
} from '../../../domain/places/stop';
import type { Favourite } from '../../../domain/types';
import { createStylesHook, radii, sizes, spacing } from '../../../theme';

interface WidgetFavouriteRowProps {
  favourite: Favourite;
  index: number;
  rowCount: number;
  onMove: (fromIndex: number, toIndex: number) => void;
  onChangeInWidget: (favourite: Favourite, inWidget: boolean) => void;
}

/** For a screen reader, the name is the switch and has actions that replace the drag. */
export function WidgetFavouriteRow({
  favourite,
  index,
  rowCount,
  onMove,
  onChangeInWidget,
}: WidgetFavouriteRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const startDrag = useReorderableDrag();
  const isFirst = index === 0;
  const isLast = index === rowCount - 1;
  const town = getDistinctTown(favourite.stopName, favourite.town);
  const stopName = createLocationLabel(favourite.stopName, favourite.town);
  const moveUpAction = { name: 'moveUp', label: t('settings.widgets.moveUp') };
  const moveDownAction = {
    name: 'moveDown',
    label: t('settings.widgets.moveDown'),
  };

  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <Pressable
        testID="drag-handle"
        accessible={false}
        aria-hidden
        onPressIn={startDrag}
        style={styles.handle}
      >
        <Icon icon={GripVertical} color="captionText" />
      </Pressable>
      <Touchable
        accessibilityRole="switch"
        aria-checked={favourite.inWidget}
        accessibilityLabel={t('settings.widgets.rowLabel', {
          stopName,
          position: index + 1,
          count: rowCount,
        })}
        accessibilityActions={[
          ...(isFirst ? [] : [moveUpAction]),
          ...(isLast ? [] : [moveDownAction]),
        ]}
        onAccessibilityAction={({ nativeEvent: { actionName } }) =>
          onMove(
            index,
            actionName === moveUpAction.name ? index - 1 : index + 1,
          )
        }
        onPress={() => onChangeInWidget(favourite, !favourite.inWidget)}
        style={styles.names}
      >
        <Text variant="rowTitle">{favourite.stopName}</Text>
        {town !== '' && (
          <Text variant="caption" color="captionText">
            {town}
          </Text>
        )}
      </Touchable>
      <View aria-hidden style={styles.switch}>
        <Switch
          value={favourite.inWidget}
          onValueChange={inWidget => onChangeInWidget(favourite, inWidget)}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  row: {
    minHeight: 58,
    flexDirection: 'row',
    paddingRight: spacing.lg,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    borderBottomColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomColor: colors.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  handle: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  names: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.sm,
    paddingRight: spacing.md,
  },
  switch: { alignSelf: 'center' },
}));
