import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { estimateLongestWordWidth, spacing } from '../../theme';
import { Icon, Tag, Text } from '../ui';
import type { DepartureRowModel } from './departureRowModel';

/** The margins and the columns beside the title, in dp at font scale 1. */
const NON_TITLE_WIDTH = 166;

export interface RowPartProps {
  row: DepartureRowModel;
}

/** The destination, with a mark when a notice concerns the row. */
export function DepartureTitle({ row }: RowPartProps): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fitsColumn =
    useHasLargeText() ||
    estimateLongestWordWidth(row.title, 'rowTitle') <=
      width / fontScale - NON_TITLE_WIDTH;
  return (
    <View style={styles.title}>
      <Text
        variant={fitsColumn ? 'rowTitle' : 'label'}
        color={row.isMuted ? 'captionText' : 'text'}
        isStruckThrough={row.cancelled}
        style={styles.text}
      >
        {row.title}
      </Text>
      {row.hasNotice && <Icon icon={Info} size="sm" color="warning" />}
    </View>
  );
}

/** The wrapping line under the title. */
export function DepartureSubtitle({
  children,
}: PropsWithChildren): ReactElement {
  return <View style={styles.subtitle}>{children}</View>;
}

export function CancellationTag({ row }: RowPartProps): ReactElement | null {
  return row.cancellationText === null ? null : (
    <Tag label={row.cancellationText} severity="danger" />
  );
}

/** What the traveller must know before boarding, as items of a DepartureSubtitle. */
export function DepartureConditions({ row }: RowPartProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {row.dangerText && (
        <Text
          variant="caption"
          weight="bold"
          color="danger"
          style={styles.text}
        >
          {row.dangerText}
        </Text>
      )}
      {row.warningText && <Tag label={row.warningText} severity="warning" />}
      {row.isReplacement && (
        <Tag label={t('transit.replacementTrain')} severity="primary" />
      )}
      {row.isScheduleOnly && (
        <Text variant="caption" color="captionText">
          {t('transit.scheduleOnly')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  subtitle: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs + 2,
    rowGap: 2,
    marginTop: 2,
  },
  text: { flexShrink: 1 },
});
