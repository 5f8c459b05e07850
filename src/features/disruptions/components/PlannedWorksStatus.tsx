import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { retryLoad } from '../../../components/states';
import {
  Button,
  Card,
  ListRowSkeleton,
  Skeleton,
  Text,
} from '../../../components/ui';
import { hasData, type LoadState } from '../../../data/hooks/useLoadState';
import { formatDayAndTime } from '../../../i18n/formatTime';

/** The end of the list while the planned works, a separate request, are missing or old. */
export function PlannedWorksStatus({
  loadState,
  now,
}: {
  loadState: LoadState;
  now: number;
}): ReactElement | null {
  const { t } = useTranslation();
  if (loadState.status === 'fresh') {
    return null;
  }
  if (loadState.status === 'loading') {
    return (
      <Skeleton>
        <Card>
          <ListRowSkeleton />
        </Card>
      </Skeleton>
    );
  }
  return (
    <>
      <Text color="secondaryText" style={styles.text}>
        {hasData(loadState)
          ? t('disruptions.plannedSince', {
              time: formatDayAndTime(loadState.updatedAt, now),
            })
          : t('disruptions.plannedError')}
      </Text>
      <Button
        variant="text"
        label={t('common.retry')}
        onPress={() => retryLoad(loadState)}
      />
    </>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
