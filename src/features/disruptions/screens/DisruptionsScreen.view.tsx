import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProviderContent, retryLoad } from '../../../components/states';
import {
  Callout,
  Card,
  KeyboardAvoidingScreen,
  ListRowSkeleton,
  Skeleton,
  StateMessage,
  TextField,
  type StateMessageProps,
} from '../../../components/ui';
import { hasData, type LoadState } from '../../../data/hooks/useLoadState';
import type { DisruptionSearchResult } from '../../../domain/disruptions/disruptionList';
import { spacing } from '../../../theme';
import { DisruptionList } from '../components/DisruptionList';
import { PlannedWorksStatus } from '../components/PlannedWorksStatus';
import { describeNoDisruptions, describeNoMatch } from '../describeAbsence';

interface DisruptionsScreenViewProps extends DisruptionSearchResult {
  isComplete: boolean;
  loadState: LoadState;
  plannedLoadState: LoadState;
  isSearchable: boolean;
  searchText: string;
  now: number;
  onSearchTextChange: (text: string) => void;
  onOpenDisruption: (disruptionId: string) => void;
}

export function DisruptionsScreenView({
  entries,
  hasMatch,
  isSearchable,
  searchText,
  now,
  onSearchTextChange,
  onOpenDisruption,
  ...listState
}: DisruptionsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { isComplete, loadState, plannedLoadState } = listState;
  const isFiltered = searchText.trim() !== '';
  const { isCertain, ...absence } = isFiltered
    ? describeNoMatch(listState, now)
    : describeNoDisruptions(listState, now);
  const absenceMessage: StateMessageProps = {
    ...absence,
    secondaryAction: isFiltered
      ? {
          label: t('disruptions.showAll'),
          onPress: () => onSearchTextChange(''),
        }
      : { label: t('states.refresh'), onPress: () => retryLoad(loadState) },
  };
  const hasDisruption = entries.some(
    ({ category }) => category === 'disruption',
  );
  const hasCurrentStatus = !isFiltered && !(hasDisruption && isComplete);

  return (
    <KeyboardAvoidingScreen>
      {isSearchable && (
        <View style={styles.searchField}>
          <TextField
            isOutlined
            label={t('disruptions.searchLabel')}
            value={searchText}
            onChangeText={onSearchTextChange}
          />
        </View>
      )}
      <ProviderContent
        loadState={loadState}
        skeleton={
          <View style={styles.skeleton}>
            <Skeleton repeatCount={5} gap={spacing.md}>
              <Card>
                <ListRowSkeleton />
              </Card>
            </Skeleton>
          </View>
        }
        emptyMessage={
          entries.length === 0 && hasData(plannedLoadState)
            ? absenceMessage
            : null
        }
      >
        <DisruptionList
          entries={entries}
          searchText={searchText}
          currentStatus={
            hasCurrentStatus ? (
              <Callout
                icon={absence.icon}
                severity={isCertain ? 'success' : 'warning'}
                text={isCertain ? absence.title : absence.text}
              />
            ) : null
          }
          loadState={loadState}
          now={now}
          footer={
            <>
              {isFiltered && !hasMatch && (
                <StateMessage {...absenceMessage} isInline />
              )}
              {/* The banner already covers a state that both lists have. */}
              {plannedLoadState.status !== loadState.status && (
                <PlannedWorksStatus loadState={plannedLoadState} now={now} />
              )}
            </>
          }
          onOpenDisruption={onOpenDisruption}
        />
      </ProviderContent>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  searchField: { padding: spacing.lg, paddingBottom: spacing.sm },
  skeleton: { padding: spacing.lg },
});
