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

/** The end of the list while the planned works, a separate request, are missing. */
export function PlannedWorksStatus({
  loadState,
}: {
  loadState: LoadState;
}): ReactElement | null {
  const { t } = useTranslation();
  if (hasData(loadState)) {
    return null;
  }
  if (loadState.errorKind === null) {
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
        {t('disruptions.plannedError')}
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
