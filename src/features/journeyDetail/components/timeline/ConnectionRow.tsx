import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Footprints from 'lucide-react-native/icons/footprints';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Tag, Text } from '../../../../components/ui';
import type { Transfer } from '../../../../domain/journeys/transfers';
import type { StreetLeg } from '../../../../domain/types';
import { joinCaptionParts, joinSpokenParts } from '../../../../i18n/formatText';
import { formatDistance } from '../../../../i18n/formatTransit';
import { spacing, useTheme } from '../../../../theme';
import { createTransferTag } from '../../../../i18n/formatJourneyStatus';
import { formatWalkDuration } from '../../formatLeg';
import { getWalkStroke } from './getLegStroke';
import { SegmentRow } from './SegmentRow';

interface ConnectionRowProps {
  /** Null for a transfer at one stop. */
  walk: StreetLeg | null;
  transfer: Transfer | null;
  isCurrent: boolean;
}

/** A walk, a transfer, or both. */
export function ConnectionRow({
  walk,
  transfer,
  isCurrent,
}: ConnectionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tag =
    transfer && transfer.risk !== 'safe' ? createTransferTag(transfer) : null;
  const captionParts = walk
    ? [
        formatWalkDuration(walk),
        walk.walkMeters !== null && formatDistance(walk.walkMeters),
      ]
    : [t('journeyDetail.timeline.transfer')];

  return (
    <View
      accessible
      accessibilityLabel={joinSpokenParts([
        isCurrent && t('time.now'),
        ...captionParts,
        tag?.label,
      ])}
    >
      <SegmentRow
        stroke={getWalkStroke(colors)}
        isCurrent={isCurrent}
        verticalPadding={spacing.sm}
      >
        <Icon
          icon={walk ? Footprints : ArrowRightLeft}
          size="sm"
          color="captionText"
        />
        <Text variant="caption" color="captionText">
          {joinCaptionParts(captionParts)}
        </Text>
        {tag && <Tag {...tag} />}
      </SegmentRow>
    </View>
  );
}
