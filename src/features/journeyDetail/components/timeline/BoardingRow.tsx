import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineBadge } from '../../../../components/transit';
import { Icon, Text, Touchable } from '../../../../components/ui';
import type { TransitLeg } from '../../../../domain/types';
import { joinSpokenParts } from '../../../../i18n/formatText';
import { spacing } from '../../../../theme';
import { formatDirection, formatLineDirection } from '../../formatLeg';
import { formatSpokenStop, StopRowContent, type StopRowProps } from './StopRow';

interface BoardingRowProps extends StopRowProps {
  leg: TransitLeg;
  isLegPassed: boolean;
  onPress: () => void;
}

/** The first stop of a leg with its line, as one control. */
export function BoardingRow({
  leg,
  isLegPassed,
  onPress,
  ...stop
}: BoardingRowProps): ReactElement {
  const { t } = useTranslation();
  const isTrain = leg.mode === 'train';
  return (
    <Touchable
      accessibilityLabel={joinSpokenParts([
        leg.isStaySeated && t('transit.staySeated'),
        formatLineDirection(leg),
        formatSpokenStop(stop),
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
          <LineBadge
            mode={leg.mode}
            line={leg.line}
            lineColor={leg.lineColor}
            isMuted={leg.cancelled || isLegPassed}
          />
          <Text variant="label" weight="medium" style={styles.direction}>
            {isTrain ? formatLineDirection(leg) : formatDirection(leg)}
          </Text>
          <Icon icon={ChevronRight} color="captionText" />
        </View>
      </StopRowContent>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.sm,
    marginBottom: -spacing.xs,
  },
  direction: { flex: 1 },
});
