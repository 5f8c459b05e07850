import CircleCheck from 'lucide-react-native/icons/circle-check';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ProviderContent } from '../../../components/states';
import {
  Chip,
  ScreenHeader,
  Skeleton,
  StateMessage,
  type StateMessageProps,
} from '../../../components/ui';
import type { AlternativesState } from '../../../data/hooks/useAlternatives';
import type { RecoveryPoint } from '../../../domain/recovery/recoveryPoints';
import type { Journey } from '../../../domain/types';
import { spacing, useTheme } from '../../../theme';
import { JourneyCardSkeleton } from '../../journeys';
import { AlternativeList } from '../components/AlternativeList';

interface AlternativesScreenViewProps {
  alternatives: AlternativesState;
  destinationName: string;
  isFromDevice: boolean;
  isLocating: boolean;
  now: number;
  onUseJourney: () => void;
  onUseDevice: () => void;
  onSelect: (point: RecoveryPoint, alternative: Journey) => void;
  onBack: () => void;
}

export function AlternativesScreenView({
  alternatives,
  destinationName,
  isFromDevice,
  isLocating,
  now,
  onUseJourney,
  onUseDevice,
  onSelect,
  onBack,
}: AlternativesScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { groups, loadState, ignoreOptions } = alternatives;
  const backAction = {
    label: t('journeyDetail.alternatives.back'),
    onPress: onBack,
  };
  const isEmpty = groups.every(group => group.alternatives.length === 0);
  const emptyMessage: StateMessageProps = {
    icon: RouteOff,
    title: t('journeys.results.empty.title'),
    text: t('journeyDetail.alternatives.empty'),
    action: backAction,
    secondaryAction: ignoreOptions
      ? {
          label: t('journeys.results.empty.ignoreOptions'),
          onPress: ignoreOptions,
        }
      : undefined,
  };

  return (
    <>
      <ScreenHeader
        title={t('journeyDetail.alternatives.title')}
        subtitle={t('journeyDetail.alternatives.subtitle', {
          name: destinationName,
        })}
      />
      <View style={styles.chips}>
        <Chip
          label={t('journeyDetail.alternatives.fromJourney')}
          icon={Route}
          isSelected={!isFromDevice}
          onPress={onUseJourney}
        />
        <Chip
          label={t('common.currentLocation')}
          icon={LocateFixed}
          isSelected={isFromDevice}
          aria-busy={isLocating}
          onPress={onUseDevice}
        />
        {isLocating && <ActivityIndicator color={colors.primaryText} />}
      </View>
      {loadState ? (
        <ProviderContent
          loadState={loadState}
          skeleton={
            <View style={styles.skeleton}>
              <Skeleton repeatCount={5}>
                <JourneyCardSkeleton />
              </Skeleton>
            </View>
          }
          emptyMessage={isEmpty ? emptyMessage : null}
        >
          <AlternativeList
            {...alternatives}
            loadState={loadState}
            now={now}
            onSelect={onSelect}
          />
        </ProviderContent>
      ) : (
        <StateMessage
          icon={CircleCheck}
          title={t('journeyDetail.alternatives.unnecessary.title')}
          text={t('journeyDetail.alternatives.unnecessary.text')}
          action={backAction}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  skeleton: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
