import CalendarX from 'lucide-react-native/icons/calendar-x';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LocationMessage, ProviderContent } from '../../../components/states';
import {
  Skeleton,
  StateMessage,
  type Action,
  type StateMessageProps,
} from '../../../components/ui';
import type { JourneyPlanState } from '../../../data/hooks/useJourneyPlan';
import type { Journey, JourneySearch } from '../../../domain/types';
import { i18n } from '../../../i18n/i18n';
import type { PermissionStatus } from '../../../services';
import type { JourneyEndField } from '../../../types/navigation';
import { JourneyCardSkeleton } from '../../journeys';
import { ResultList } from '../components/ResultList';
import { LOCATION_ERROR_BY_PERMISSION } from '../../../services/locationErrors';

interface ResultsScreenViewProps {
  search: JourneySearch;
  plan: JourneyPlanState;
  locationStatus: PermissionStatus | null;
  onJourneyPress: (journey: Journey) => void;
  onEditEnd: (field: JourneyEndField) => void;
  onEditTime: () => void;
  onOpenSaved: () => void;
  onRetryLocation: () => void;
}

function createEmptyMessage(
  { ignoreOptions }: JourneyPlanState,
  timeAction: Action,
): StateMessageProps {
  const message = {
    icon: RouteOff,
    title: i18n.t('journeys.results.empty.title'),
  };
  return ignoreOptions === null
    ? {
        ...message,
        text: i18n.t('journeys.results.empty.text'),
        action: timeAction,
      }
    : {
        ...message,
        text: i18n.t('journeys.results.empty.optionsText'),
        action: {
          label: i18n.t('journeys.results.empty.ignoreOptions'),
          onPress: ignoreOptions,
        },
        secondaryAction: timeAction,
      };
}

export function ResultsScreenView({
  search,
  plan,
  locationStatus,
  onJourneyPress,
  onEditEnd,
  onEditTime,
  onOpenSaved,
  onRetryLocation,
}: ResultsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const { searchErrorKind, loadState } = plan;
  const loadErrorKind = loadState.status === 'error' && loadState.errorKind;
  const timeAction: Action = {
    label: t('journeys.results.editTime'),
    onPress: onEditTime,
  };
  const createEndAction = (field: JourneyEndField): Action => ({
    label: t(`journeys.results.editEnd.${field}`),
    onPress: () => onEditEnd(field),
  });

  if (searchErrorKind === 'sameEnds') {
    return (
      <StateMessage
        icon={MapPinCheck}
        title={t('journeys.results.sameEnds')}
        text={t('planner.error.sameEnds')}
        action={createEndAction('to')}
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
        secondaryAction={createEndAction(
          search.from.type === 'currentLocation' ? 'from' : 'to',
        )}
      />
    );
  }
  if (loadErrorKind === 'offline') {
    return (
      <StateMessage
        icon={WifiOff}
        title={t('journeys.results.offline.title')}
        text={t('journeys.results.offline.text')}
        action={{ label: t('journeys.openSaved'), onPress: onOpenSaved }}
      />
    );
  }
  if (loadErrorKind === 'outsideTimetable') {
    return (
      <StateMessage
        icon={CalendarX}
        title={t('states.error.outsideTimetable.title')}
        text={t('states.error.outsideTimetable.text')}
        action={timeAction}
      />
    );
  }
  return (
    <ProviderContent
      loadState={loadState}
      skeleton={
        <Skeleton repeatCount={6}>
          <JourneyCardSkeleton />
        </Skeleton>
      }
      emptyMessage={
        plan.journeys.length === 0 ? createEmptyMessage(plan, timeAction) : null
      }
    >
      <ResultList
        key={plan.id}
        search={search}
        plan={plan}
        onJourneyPress={onJourneyPress}
      />
    </ProviderContent>
  );
}
