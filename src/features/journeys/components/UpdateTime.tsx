import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui';
import { formatDayAndTime } from '../../../i18n/formatTime';

interface UpdateTimeProps {
  time: number | null;
  now: number;
}

/** "Bijgewerkt 09:58". Renders nothing when `time` is unknown. */
export function UpdateTime({
  time,
  now,
}: UpdateTimeProps): ReactElement | null {
  const { t } = useTranslation();
  return time === null ? null : (
    <Text variant="caption" color="captionText" style={styles.text}>
      {t('time.updatedAt', { time: formatDayAndTime(time, now) })}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
