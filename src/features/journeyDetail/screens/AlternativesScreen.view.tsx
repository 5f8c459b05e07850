import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Route from 'lucide-react-native/icons/route';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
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
import { createStylesHook } from '../../../theme';
import { ChipBar, JourneyCardSkeleton } from '../../journeys';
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
  const styles = useStyles();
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
    <View style={styles.screen}>
      <ScreenHeader
        title={t('journeyDetail.alternatives.title')}
        subtitle={t('journeyDetail.alternatives.subtitle', {
          name: destinationName,
        })}
      />
      <ChipBar>
        <Chip
          label={t('journeyDetail.alternatives.fromJourney')}
          icon={Route}
          isSelected={!isFromDevice}
          onPress={onUseJourney}
        />
        <Chip
          label={t('common.currentLocation')}
          icon={isLocating ? Hourglass : LocateFixed}
          isSelected={isFromDevice}
          aria-busy={isLocating}
          onPress={onUseDevice}
        />
      </ChipBar>
      {loadState ? (
        <ProviderContent
          loadState={loadState}
          skeleton={
            <Skeleton repeatCount={5}>
              <JourneyCardSkeleton />
            </Skeleton>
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
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  screen: { flex: 1, backgroundColor: colors.cardBackground },
}));
