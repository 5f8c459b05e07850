import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPlaceIcon } from '../../../components/transit';
import { Icon, Text } from '../../../components/ui';
import type { Commute } from '../../../domain/planning/commute';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { i18n } from '../../../i18n/i18n';
import { spacing } from '../../../theme';

/** "vanaf Thuis" or "vanaf hier" */
export function formatCommuteOrigin({ origin }: Commute): string {
  return i18n.t('journeys.from', {
    name: origin ? formatPlaceName(origin) : i18n.t('journeys.commute.here'),
  });
}

interface CommuteHeadingProps {
  commute: Commute;
  trailingText?: string;
}

export function CommuteHeading({
  commute,
  trailingText,
}: CommuteHeadingProps): ReactElement {
  const { t } = useTranslation();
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
      {trailingText && (
        <Text variant="caption" color="captionText" isTabular>
          {trailingText}
        </Text>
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
});
