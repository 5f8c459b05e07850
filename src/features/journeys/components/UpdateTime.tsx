import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../../components/ui';
import { hasData, type DataState } from '../../../data/hooks/useLoadState';
import { formatDayAndTime } from '../../../i18n/formatTime';

interface UpdateTimeProps {
  dataState: DataState;
  now: number;
}

/** "Bijgewerkt 09:58". Renders nothing without data. */
export function UpdateTime({
  dataState,
  now,
}: UpdateTimeProps): ReactElement | null {
  const { t } = useTranslation();
  return !hasData(dataState) ? null : (
    <Text variant="caption" color="captionText" style={styles.text}>
      {t('time.updatedAt', {
        time: formatDayAndTime(dataState.updatedAt, now),
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
