import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPlaceIcon } from '../../../components/transit';
import { Icon, Text } from '../../../components/ui';
import type { Commute } from '../../../domain/planning/commute';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { i18n } from '../../../i18n/i18n';
import { spacing } from '../../../theme';

/** In a narrower window, a flag replaces the word "aankomst". */
const MIN_WIDTH_FOR_ARRIVAL_TEXT = 360;

/** "vanaf Thuis" or "vanaf hier" */
export function formatCommuteOrigin({ origin }: Commute): string {
  return i18n.t('journeys.from', {
    name: origin ? formatPlaceName(origin) : i18n.t('journeys.commute.here'),
  });
}

interface CommuteHeadingProps {
  commute: Commute;
  /** "10:51" */
  arrivalTime?: string;
}

export function CommuteHeading({
  commute,
  arrivalTime,
}: CommuteHeadingProps): ReactElement {
  const { t } = useTranslation();
  const hasArrivalIcon = useIsNarrowWindow(MIN_WIDTH_FOR_ARRIVAL_TEXT);
  const { slot } = commute.destination;
  return (
    <View style={styles.heading}>
      <Icon icon={getPlaceIcon({ slot })} color="primaryText" />
      <Text weight="bold" color="primaryText">
        {t(`journeys.commute.title.${slot}`)}
      </Text>
      <Text variant="caption" color="captionText" style={styles.origin}>
        {formatCommuteOrigin(commute)}
      </Text>
      {arrivalTime !== undefined && (
        <View style={styles.arrival}>
          {hasArrivalIcon && <Icon icon={Flag} size="sm" color="captionText" />}
          <Text variant="caption" color="captionText" isTabular>
            {hasArrivalIcon
              ? arrivalTime
              : t('guidance.arrival', { time: arrivalTime })}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + 2,
  },
  origin: { flexGrow: 1 },
  arrival: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
