import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { retryLoad } from '../../../components/states';
import { Divider, List, SectionTitle } from '../../../components/ui';
import { hasData, type LoadState } from '../../../data/hooks/useLoadState';
import {
  DISRUPTION_GROUPS,
  type DisruptionEntry,
  type DisruptionGroup,
  type DisruptionRelevance,
} from '../../../domain/disruptions/disruptionList';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { i18n } from '../../../i18n/i18n';
import { createStylesHook, radii, spacing } from '../../../theme';
import { DisruptionRow } from './DisruptionRow';

type ListItem =
  | { type: 'heading'; group: DisruptionGroup }
  | {
      type: 'entry';
      entry: DisruptionEntry;
      isFirst: boolean;
      isLast: boolean;
    };

interface DisruptionListProps {
  entries: DisruptionEntry[];
  /** The list returns to its top when this changes. */
  searchText: string;
  /** Follows the heading of the current entries, which then shows without any too. */
  currentStatus: ReactElement | null;
  loadState: LoadState;
  now: number;
  footer: ReactElement;
  onOpenDisruption: (disruptionId: string) => void;
}

function buildListItems(
  entries: DisruptionEntry[],
  hasCurrentStatus: boolean,
): ListItem[] {
  return DISRUPTION_GROUPS.flatMap((group): ListItem[] => {
    const items = entries
      .filter(entry => entry.group === group)
      .map((entry, index, { length }): ListItem => ({
        type: 'entry',
        entry,
        isFirst: index === 0,
        isLast: index === length - 1,
      }));
    return items.length > 0 || (group === 'current' && hasCurrentStatus)
      ? [{ type: 'heading', group }, ...items]
      : [];
  });
}

function formatRelevance(relevance: DisruptionRelevance, now: number): string {
  return relevance.reason === 'journey'
    ? i18n.t('disruptions.onJourney', {
        time: formatDayAndTime(Date.parse(relevance.departure), now),
      })
    : i18n.t('disruptions.atFavourite', { stationName: relevance.stationName });
}

export function DisruptionList({
  entries,
  searchText,
  currentStatus,
  loadState,
  now,
  footer,
  onOpenDisruption,
}: DisruptionListProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const caption = t('disruptions.caption', {
    time: formatDayAndTime(hasData(loadState) ? loadState.updatedAt : now, now),
  });

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function renderItem(item: ListItem, index: number): ReactElement {
    if (item.type === 'heading') {
      return (
        <View style={styles.heading}>
          <SectionTitle
            title={t(`disruptions.group.${item.group}`)}
            caption={index === 0 ? caption : undefined}
          />
          {item.group === 'current' && currentStatus}
        </View>
      );
    }
    const { disruption, phase, relevance } = item.entry;
    return (
      <View
        style={[
          styles.entry,
          item.isFirst && styles.firstEntry,
          item.isLast && styles.lastEntry,
        ]}
      >
        {!item.isFirst && <Divider />}
        <DisruptionRow
          disruption={disruption}
          phase={phase}
          relevanceText={relevance && formatRelevance(relevance, now)}
          now={now}
          onPress={onOpenDisruption}
        />
      </View>
    );
  }

  return (
    <List
      ref={listRef}
      data={buildListItems(entries, currentStatus !== null)}
      keyExtractor={item =>
        item.type === 'entry'
          ? item.entry.disruption.id
          : `heading-${item.group}`
      }
      getItemType={item => item.type}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={loadState.isRefreshing}
      onRefresh={() => retryLoad(loadState)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const useStyles = createStylesHook(colors => ({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  heading: { gap: spacing.sm, paddingBottom: spacing.sm },
  // The rows of a group are separate list cells that together draw one card.
  entry: {
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.cardBackground,
  },
  firstEntry: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastEntry: {
    marginBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
