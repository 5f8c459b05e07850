import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing, typography } from '../../theme';
import { TimelineRail, type TimelineRailProps } from './TimelineRail';

const TIME_COLUMN_WIDTH = 72;

interface TimelineRowProps
  extends PropsWithChildren, Omit<TimelineRailProps, 'nodeCenterY'> {
  /** Usually a TimelineTime. */
  time?: ReactNode;
  verticalPadding?: number;
}

/** One row of a trip or journey timeline: time, rail and content. */
export function TimelineRow({
  time,
  verticalPadding = spacing.xs,
  children,
  ...railProps
}: TimelineRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const paddingStyle = { paddingVertical: verticalPadding };
  const firstLineHeight = typography.rowTitle.lineHeight * fontScale;

  return (
    <View style={styles.row}>
      {!hasLargeText && (
        <View style={[paddingStyle, { width: TIME_COLUMN_WIDTH * fontScale }]}>
          {time}
        </View>
      )}
      <TimelineRail
        {...railProps}
        nodeCenterY={verticalPadding + firstLineHeight / 2}
      />
      <View style={[styles.content, paddingStyle]}>
        {hasLargeText && time}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.lg },
  content: { flex: 1, paddingLeft: spacing.md },
});
