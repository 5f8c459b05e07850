import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LiveMark } from '../../../components/transit';
import { Text } from '../../../components/ui';
import { useExpiryTimer } from '../../../data/hooks/useExpiryTimer';
import { hasPlatformChanged } from '../../../domain/places/stop';
import { isRecent, MAX_LIVE_AGE_MS } from '../../../domain/time/time';
import type { TransitLeg } from '../../../domain/types';
import { formatTimeAndDelay } from '../../../i18n/formatJourney';
import { preventLineBreaks } from '../../../i18n/formatText';
import { formatInlinePlatform } from '../../../i18n/formatTransit';

interface BoardingLineProps {
  leg: TransitLeg;
  /** True removes the live mark, however recent the leg's data is. */
  isOffline: boolean;
}

/** "10:26 +4 vanaf Amsterdam Amstel · spoor 1 (was 4)" */
export function BoardingLine({
  leg,
  isOffline,
}: BoardingLineProps): ReactElement {
  const { t } = useTranslation();
  const { depPlanned, depExpected, refreshedAt } = leg;
  const refreshTime = refreshedAt ? Date.parse(refreshedAt) : -Infinity;
  const now = useExpiryTimer([refreshTime + MAX_LIVE_AGE_MS]);
  const isCancelled = leg.cancelled || leg.isFromSkipped;
  const isLive =
    !isOffline &&
    !isCancelled &&
    depExpected !== null &&
    isRecent(refreshTime, MAX_LIVE_AGE_MS, now);
  const { timeText, delayText } = formatTimeAndDelay(depPlanned, depExpected);
  const platform = formatInlinePlatform(leg);
  const isNewPlatform = hasPlatformChanged(leg.platform, leg.plannedPlatform);

  return (
    <Text variant="caption" color="captionText">
      <Text
        variant="caption"
        weight="bold"
        isTabular
        isStruckThrough={isCancelled}
      >
        {timeText}
      </Text>
      {delayText && !isCancelled && (
        <Text variant="caption" weight="bold" color="danger">
          {` ${delayText}`}
        </Text>
      )}
      {` ${t('journeys.from', { name: leg.fromName })}`}
      {platform !== '' && ' · '}
      {platform !== '' && (
        <Text
          variant="caption"
          weight={isNewPlatform ? 'bold' : 'medium'}
          color={isNewPlatform ? 'danger' : 'captionText'}
        >
          {platform}
        </Text>
      )}
      {isLive && (
        <>
          {preventLineBreaks(' ')}
          <LiveMark isLive />
        </>
      )}
    </Text>
  );
}
