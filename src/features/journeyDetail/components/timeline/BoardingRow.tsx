import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineBadge } from '../../../../components/transit';
import { Icon, TagList, Text, Touchable } from '../../../../components/ui';
import type { TransitLeg } from '../../../../domain/types';
import { createConditionTags } from '../../../../i18n/formatJourneyStatus';
import {
  formatDirection,
  formatLineDirection,
} from '../../../../i18n/formatLeg';
import { joinSpokenParts } from '../../../../i18n/formatText';
import { estimateLongestWordWidth, spacing } from '../../../../theme';
import { formatSpokenStop, StopRowContent, type StopRowProps } from './StopRow';

interface BoardingRowProps extends StopRowProps {
  leg: TransitLeg;
  onPress: () => void;
}

/** The first stop of a leg with its line, as one control. */
export function BoardingRow({
  leg,
  onPress,
  ...stop
}: BoardingRowProps): ReactElement {
  const { t } = useTranslation();
  const direction = formatDirection(leg);
  // With less space beside the badge, the direction moves below it.
  const flexBasis =
    estimateLongestWordWidth(direction, 'label') *
    useWindowDimensions().fontScale;
  const isTrain = leg.mode === 'train';
  const conditions = createConditionTags(leg);
  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([
        leg.isStaySeated && t('transit.staySeated'),
        formatLineDirection(leg),
        formatSpokenStop(stop),
        ...conditions.map(({ label }) => label),
      ])}
      accessibilityHint={t(
        `journeyDetail.timeline.${isTrain ? 'tripHint' : 'mapHint'}`,
      )}
      onPress={onPress}
    >
      <StopRowContent {...stop}>
        {leg.isStaySeated && (
          <Text variant="label" color="primaryText">
            {t('transit.staySeated')}
          </Text>
        )}
        <View style={styles.line}>
          <View style={styles.lineName}>
            <LineBadge
              isCompact
              mode={leg.mode}
              line={leg.line}
              lineColor={leg.lineColor}
              isMuted={leg.cancelled || stop.isPassed}
            />
            <Text
              variant="label"
              weight="medium"
              style={[styles.direction, { flexBasis }]}
            >
              {direction}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="captionText" />
        </View>
        <TagList tags={conditions} style={styles.conditions} />
      </StopRowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.xs + 2,
  },
  conditions: { marginTop: spacing.sm },
  lineName: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  // Yoga ignores the flexBasis of a row's only child with flexGrow and flexShrink.
  direction: { flexGrow: 1, maxWidth: '100%' },
});
