import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { spacing } from '../../theme';
import { Tag, Text } from '../ui';
import type { DepartureRowModel } from './departureRowModel';
import { LineBadge } from './LineBadge';
import { PlatformTag } from './PlatformTag';

/** One departure inside a card. The card supplies the screen-reader label. */
export const CompactDepartureRow = memo(function CompactDepartureRow(
  row: DepartureRowModel,
): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const countdown = [row.countdownDay, row.countdownText, row.countdownUnit]
    .filter(Boolean)
    .join(' ');

  const destination = (
    <View style={styles.destination}>
      <Text
        weight="medium"
        color={row.cancelled ? 'captionText' : 'text'}
        isStruckThrough={row.cancelled}
        style={styles.title}
      >
        {row.title}
      </Text>
      {row.mode === 'train' && (
        <PlatformTag
          mode={row.mode}
          platform={row.platform}
          plannedPlatform={row.plannedPlatform}
        />
      )}
    </View>
  );

  return (
    <View>
      <View style={styles.columns}>
        <LineBadge
          mode={row.mode}
          line={row.line}
          lineColor={row.lineColor}
          isMuted={row.cancelled}
        />
        <View style={styles.middleColumn}>{!hasLargeText && destination}</View>
        {row.delayText && <Tag label={row.delayText} severity="danger" />}
        {row.cancelled ? (
          <Tag label={t('transit.cancelled')} severity="danger" />
        ) : (
          <Text weight="bold" isTabular>
            {countdown}
          </Text>
        )}
      </View>
      {hasLargeText && destination}
    </View>
  );
});

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  middleColumn: { flex: 1, paddingLeft: 2 },
  destination: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
  },
  title: { maxWidth: '100%' },
});
