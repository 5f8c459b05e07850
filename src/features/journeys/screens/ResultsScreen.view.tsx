import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  LOCATION_ERROR_BY_PERMISSION,
  LocationMessage,
} from '../../../components/states';
import { StateMessage, type Action } from '../../../components/ui';
import type { Journey } from '../../../domain/types';
import type { PermissionStatus } from '../../../services';
import { JourneyResults } from '../components/JourneyResults';
import type { JourneyPlanState } from '../../../data/hooks/useJourneyPlan';

interface ResultsScreenViewProps {
  plan: JourneyPlanState;
  now: number;
  locationStatus: PermissionStatus | null;
  onJourneyPress: (journey: Journey) => void;
  onEditSearch: () => void;
  onOpenSaved: () => void;
  onRetryLocation: () => void;
}

export function ResultsScreenView({
  plan,
  now,
  locationStatus,
  onJourneyPress,
  onEditSearch,
  onOpenSaved,
  onRetryLocation,
}: ResultsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { searchErrorKind, loadState } = plan;
  const editAction: Action = {
    label: t('journeys.results.editSearch'),
    onPress: onEditSearch,
  };

  if (searchErrorKind === 'sameEnds') {
    return (
      <StateMessage
        icon={MapPinCheck}
        title={t('journeys.results.sameEnds')}
        text={t('planner.error.sameEnds')}
        action={editAction}
      />
    );
  }
  if (searchErrorKind !== null) {
    const permissionErrorKind =
      locationStatus && LOCATION_ERROR_BY_PERMISSION[locationStatus];
    return (
      <LocationMessage
        errorKind={permissionErrorKind ?? searchErrorKind}
        onRetry={onRetryLocation}
        secondaryAction={editAction}
      />
    );
  }
  if (loadState.errorKind === 'offline' && loadState.status === 'error') {
    return (
      <StateMessage
        icon={WifiOff}
        title={t('journeys.results.offline.title')}
        text={t('journeys.results.offline.text')}
        action={{
          label: t('journeys.openSaved'),
          onPress: onOpenSaved,
        }}
      />
    );
  }
  if (
    loadState.errorKind === 'outsideTimetable' &&
    loadState.status === 'error'
  ) {
    return (
      <StateMessage
        icon={CalendarX}
        title={t('states.error.outsideTimetable.title')}
        text={t('states.error.outsideTimetable.text')}
        action={editAction}
      />
    );
  }
  return (
    <JourneyResults
      plan={plan}
      now={now}
      emptyText={t('journeys.results.empty.text')}
      exitAction={editAction}
      onJourneyPress={onJourneyPress}
    />
  );
}
