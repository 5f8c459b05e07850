import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TimelineRow, type RailStroke } from '../../../../components/transit';
import { Text } from '../../../../components/ui';
import { spacing, typography, useTheme } from '../../../../theme';

interface SegmentRowProps extends PropsWithChildren {
  stroke: RailStroke;
  /** Marks the traveller's progress; the stroke above the mark is passed. */
  isCurrent: boolean;
  verticalPadding: number;
}

/** A timeline row between two stops. */
export function SegmentRow({
  stroke,
  isCurrent,
  verticalPadding,
  children,
}: SegmentRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TimelineRow
      verticalPadding={verticalPadding}
      strokeAbove={{ ...stroke, color: colors.inactive }}
      strokeBelow={stroke}
      node={isCurrent ? { color: colors.primaryText } : undefined}
      time={
        isCurrent && (
          <Text weight="bold" color="primaryText">
            {t('time.now')}
          </Text>
        )
      }
    >
      <View style={styles.content}>{children}</View>
    </TimelineRow>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: typography.rowTitle.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.xs + 2,
    rowGap: spacing.xs,
  },
});
