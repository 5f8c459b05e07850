import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { STREET_MODE_ICONS, TimelineRow } from '../../../../components/transit';
import {
  Icon,
  TagList,
  Text,
  Touchable,
  type TagProps,
} from '../../../../components/ui';
import type { Transfer } from '../../../../domain/journeys/transfers';
import type { StreetLeg } from '../../../../domain/types';
import { createTransferTag } from '../../../../i18n/formatJourneyStatus';
import {
  formatLegEndName,
  formatStreetLegParts,
  formatTransfer,
} from '../../../../i18n/formatLeg';
import {
  bindNumbersToUnits,
  joinCaptionParts,
  joinSpokenParts,
} from '../../../../i18n/formatText';
import { formatDuration } from '../../../../i18n/formatTime';
import { formatDistance } from '../../../../i18n/formatTransit';
import { i18n } from '../../../../i18n/i18n';
import { iconSizes, sizes, spacing, useTheme } from '../../../../theme';
import { getWalkStroke } from './getLegStroke';

const COLLAPSED_STREET_COUNT = 1;
const ICON_GAP = spacing.xs + 2;

interface ConnectionRowProps {
  /** Null for a transfer at one stop. */
  leg: StreetLeg | null;
  transfer: Transfer | null;
  /** Lists every street. */
  isSelected?: boolean;
  onPress: () => void;
  onOpenDirections: (leg: StreetLeg) => void;
}

function listCaptionParts(
  leg: StreetLeg | null,
  transfer: Transfer | null,
): string[] {
  if (transfer && transfer.risk !== 'missed') {
    const distance =
      transfer.walkMeters > 0 ? [formatDistance(transfer.walkMeters)] : [];
    return [formatTransfer(transfer), ...distance];
  }
  return leg
    ? formatStreetLegParts(leg)
    : [i18n.t('journeyDetail.timeline.transfer')];
}

function listTransferTags(transfer: Transfer | null): TagProps[] {
  if (!transfer || transfer.risk === 'safe') {
    return [];
  }
  if (transfer.risk !== 'missed') {
    return [createTransferTag(transfer)];
  }
  // BlockedBanner has the full warning.
  const duration = formatDuration(-transfer.spareMinutes);
  return [{ label: i18n.t('journeys.late', { duration }), severity: 'danger' }];
}

function formatStreetNames(streetNames: string[], maxCount: number): string {
  const names = streetNames.slice(0, maxCount).join(', ');
  return streetNames.length > maxCount
    ? i18n.t('journeyDetail.timeline.moreStreets', { names })
    : i18n.t('journeyDetail.timeline.streets', { names });
}

/** A walk or a bike ride, a transfer, or both. */
export function ConnectionRow({
  leg,
  transfer,
  isSelected,
  onPress,
  onOpenDirections,
}: ConnectionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const captionParts = listCaptionParts(leg, transfer);
  const tags = listTransferTags(transfer);
  const streets = leg?.streetNames.length
    ? formatStreetNames(
        leg.streetNames,
        isSelected ? Infinity : COLLAPSED_STREET_COUNT,
      )
    : null;
  const firstLinePartCount = transfer && transfer.risk !== 'missed' ? 1 : 2;
  const firstLine = joinCaptionParts(captionParts.slice(0, firstLinePartCount));
  const details = joinCaptionParts([
    ...captionParts.slice(firstLinePartCount),
    streets,
  ]);

  return (
    <TimelineRow strokeBelow={getWalkStroke(colors)} verticalPadding={0}>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={joinSpokenParts([
            ...captionParts,
            streets,
            tags.at(0)?.label,
          ])}
          accessibilityHint={t('journeyDetail.timeline.stepHint')}
          onPress={onPress}
          style={styles.summary}
        >
          <View style={styles.firstLine}>
            <Icon
              icon={leg ? STREET_MODE_ICONS[leg.mode] : ArrowRightLeft}
              size="sm"
              color="captionText"
            />
            <Text variant="caption" color="secondaryText" style={styles.text}>
              {bindNumbersToUnits(firstLine)}
            </Text>
          </View>
          {details !== '' && (
            <Text
              variant="caption"
              weight="regular"
              color="captionText"
              style={styles.details}
            >
              {details}
            </Text>
          )}
          <TagList tags={tags} style={styles.tags} />
        </Touchable>
        {leg && (
          <Touchable
            accessibilityLabel={t('journeyDetail.timeline.openDirections', {
              name: formatLegEndName(leg, 'to'),
            })}
            onPress={() => onOpenDirections(leg)}
            style={styles.directionsButton}
          >
            <Icon icon={MapIcon} color="primaryText" />
          </Touchable>
        )}
      </View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  summary: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  firstLine: { flexDirection: 'row', alignItems: 'center', gap: ICON_GAP },
  text: { flex: 1 },
  details: { marginLeft: iconSizes.sm + ICON_GAP },
  tags: { marginTop: spacing.xs },
  directionsButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.sm,
    marginRight: -spacing.md - 2,
  },
});
