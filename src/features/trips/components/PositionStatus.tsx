import ClockAlert from 'lucide-react-native/icons/clock-alert';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Rss from 'lucide-react-native/icons/rss';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Callout } from '../../../components/ui';
import { SECOND_MS } from '../../../domain/time/time';
import {
  calculatePositionAgeSeconds,
  MAX_FRESH_POSITION_AGE_SECONDS,
} from '../../../domain/trips/vehicle';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { formatDuration } from '../../../i18n/formatTime';
import type { VehiclePositionState } from '../../../data/hooks/useVehiclePosition';

const MAX_AGE_SHOWN_IN_SECONDS = 179;

/** A separate component, so that only this label renders each second. */
function PositionAge({ timestamp }: { timestamp: string }): ReactElement {
  const { t } = useTranslation();
  const seconds = calculatePositionAgeSeconds(
    timestamp,
    useCurrentTime(SECOND_MS),
  );
  const isStale = seconds > MAX_FRESH_POSITION_AGE_SECONDS;
  const age =
    seconds <= MAX_AGE_SHOWN_IN_SECONDS
      ? t('trips.seconds', { seconds })
      : formatDuration(Math.floor(seconds / 60));

  return (
    <Callout
      icon={isStale ? ClockAlert : Rss}
      severity={isStale ? 'warning' : 'success'}
      text={t('trips.positionAge', { age })}
    />
  );
}

export function PositionStatus({
  position,
  isLocating,
}: VehiclePositionState): ReactElement {
  const { t } = useTranslation();
  if (position !== null) {
    return <PositionAge timestamp={position.timestamp} />;
  }
  return isLocating ? (
    <Callout
      icon={LocateFixed}
      severity="neutral"
      text={t('trips.positionLoading')}
    />
  ) : (
    <Callout
      icon={MapPinOff}
      severity="neutral"
      text={t('trips.positionUnavailable')}
    />
  );
}
