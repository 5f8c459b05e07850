import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../theme';
import { Text } from '../ui';
import type { DepartureRowModel } from './departureRowModel';

const LIVE_MARK_SIZE = 11;

type CountdownProps = Pick<
  DepartureRowModel,
  'countdownText' | 'countdownUnit' | 'countdownDay' | 'isLive'
>;

export function Countdown({
  countdownText,
  countdownUnit,
  countdownDay,
  isLive,
}: CountdownProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.countdown}>
      <View style={styles.texts}>
        <View style={styles.value}>
          <Text variant="title" isTabular>
            {countdownText}
          </Text>
          {countdownUnit && (
            <Text variant="tag" weight="medium" color="captionText">
              {countdownUnit}
            </Text>
          )}
        </View>
        {countdownDay && (
          <Text variant="tag" weight="medium" color="captionText">
            {countdownDay}
          </Text>
        )}
      </View>
      <View testID={isLive ? 'live-mark' : undefined} style={styles.liveMark}>
        {isLive && (
          <Rss size={LIVE_MARK_SIZE} strokeWidth={3} color={colors.success} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', gap: 1 },
  texts: { alignItems: 'flex-end' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
  liveMark: { width: LIVE_MARK_SIZE },
});
