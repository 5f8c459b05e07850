import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui';
import type { DepartureRowModel } from './departureRowModel';
import { LiveMark } from './LiveMark';

type CountdownProps = Pick<
  DepartureRowModel,
  'countdownText' | 'countdownUnit' | 'countdownDay' | 'isLive' | 'isMuted'
>;

export function Countdown({
  countdownText,
  countdownUnit,
  countdownDay,
  isLive,
  isMuted,
}: CountdownProps): ReactElement {
  return (
    <View style={styles.countdown}>
      <View style={styles.texts}>
        <View style={styles.value}>
          <Text
            variant={isMuted ? 'label' : 'title'}
            color={isMuted ? 'captionText' : 'text'}
            isTabular
          >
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
      <LiveMark isLive={isLive} />
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { flexDirection: 'row', gap: 1 },
  texts: { alignItems: 'flex-end' },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
});
