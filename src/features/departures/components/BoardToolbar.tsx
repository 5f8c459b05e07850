import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, SegmentedControl, Text } from '../../../components/ui';
import type { BoardDirection } from '../../../domain/types';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { spacing } from '../../../theme';

interface BoardToolbarProps {
  direction: BoardDirection;
  loadState: LoadState;
  now: number;
  onChangeDirection: (direction: BoardDirection) => void;
  /** Undefined hides the options button. */
  onOpenOptions: (() => void) | undefined;
}

export function BoardToolbar({
  direction,
  loadState,
  now,
  onChangeDirection,
  onOpenOptions,
}: BoardToolbarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.toolbar}>
      <SegmentedControl<BoardDirection>
        isCompact
        segments={[
          { value: 'departures', label: t('transit.departure') },
          { value: 'arrivals', label: t('transit.arrival') },
        ]}
        selectedValue={direction}
        onChange={onChangeDirection}
      />
      <View style={styles.trailing}>
        {/* Otherwise DataAgeBanner shows the time. */}
        {loadState.status === 'fresh' && (
          <Text variant="caption" color="captionText" style={styles.updateTime}>
            {t('time.updatedAt', {
              time: formatDayAndTime(loadState.updatedAt, now),
            })}
          </Text>
        )}
        {onOpenOptions && (
          <IconButton
            icon={Ellipsis}
            accessibilityLabel={t('departures.options.open')}
            onPress={onOpenOptions}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.xs,
    paddingLeft: spacing.lg,
  },
  trailing: {
    flexGrow: 1,
    flexBasis: 130,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  updateTime: { flexShrink: 1, textAlign: 'right' },
});
