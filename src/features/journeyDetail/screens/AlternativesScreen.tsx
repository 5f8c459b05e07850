import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ScreenHeader,
  StateMessage,
  type Action,
} from '../../../components/ui';
import {
  applyAlternative,
  findRecoveryPoint,
} from '../../../domain/journeys/recovery';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import type { ScreenProps } from '../../../types/navigation';
import { AlternativeList } from '../components/AlternativeList';
import { useJourney } from '../../../data/hooks/useJourney';
import { useReplaceJourney } from '../hooks/useReplaceJourney';

export function AlternativesScreen({
  navigation,
  route,
}: ScreenProps<'Alternatives'>): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const { journey, savedJourney } = useJourney(route.params.journey);
  const replaceJourney = useReplaceJourney(navigation, savedJourney);
  const recoveryPoint = journey && findRecoveryPoint(journey, now);
  const backAction: Action = {
    label: t('journeyDetail.alternatives.back'),
    onPress: navigation.goBack,
  };

  if (journey === null || recoveryPoint === null) {
    return (
      <>
        <ScreenHeader title={t('journeyDetail.alternatives.title')} />
        <StateMessage
          icon={CircleCheck}
          title={t('journeyDetail.alternatives.unnecessary.title')}
          text={t('journeyDetail.alternatives.unnecessary.text')}
          action={backAction}
        />
      </>
    );
  }
  return (
    <AlternativeList
      recoveryPoint={recoveryPoint}
      destination={journey.to}
      now={now}
      exitAction={backAction}
      onSelect={alternative =>
        replaceJourney(
          journey,
          applyAlternative(journey, recoveryPoint, alternative),
        )
      }
    />
  );
}
