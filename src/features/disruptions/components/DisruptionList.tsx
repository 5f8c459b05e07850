import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { retryLoad } from '../../../components/states';
import { Callout, List, SectionTitle } from '../../../components/ui';
import {
  DISRUPTION_CATEGORIES,
  type DisruptionCategory,
  type DisruptionEntry,
} from '../../../domain/disruptions/disruptionList';
import type { Disruption } from '../../../domain/types';
import { hasData, type LoadState } from '../../../data/hooks/useLoadState';
import { formatDayAndTime } from '../../../i18n/formatTime';
import { spacing } from '../../../theme';
import { CATEGORY_APPEARANCE } from '../categoryAppearance';
import { createDisruptionCardModel } from '../disruptionCardModel';
import { DisruptionCard } from './DisruptionCard';

interface Heading {
  category: DisruptionCategory;
  entryCount: number;
}

type ListItem = Heading | DisruptionEntry;

export interface DisruptionListProps {
  entries: DisruptionEntry[];
  isFiltered: boolean;
  loadState: LoadState;
  now: number;
  footer: ReactElement;
  onDisruptionPress: (disruption: Disruption) => void;
}

/** The complete list always starts with the disruptions heading, also at a count of 0. */
function buildListItems(
  entries: DisruptionEntry[],
  isFiltered: boolean,
): ListItem[] {
  return DISRUPTION_CATEGORIES.flatMap(category => {
    const categoryEntries = entries.filter(
      entry => entry.category === category,
    );
    const hasHeading =
      categoryEntries.length > 0 || (category === 'disruption' && !isFiltered);
    return hasHeading
      ? [{ category, entryCount: categoryEntries.length }, ...categoryEntries]
      : [];
  });
}

function CategoryHeading({
  category,
  entryCount,
  caption,
}: Heading & { caption?: string }): ReactElement {
  const { t } = useTranslation();
  const { severity } = CATEGORY_APPEARANCE[category];
  return (
    <>
      <SectionTitle
        title={t(`disruptions.heading.${category}`)}
        tag={
          entryCount > 0 ? { label: String(entryCount), severity } : undefined
        }
        caption={caption}
      />
      {entryCount === 0 && (
        <Callout
          icon={CircleCheck}
          severity="success"
          text={t('disruptions.none')}
        />
      )}
    </>
  );
}

export function DisruptionList({
  entries,
  isFiltered,
  loadState,
  now,
  footer,
  onDisruptionPress,
}: DisruptionListProps): ReactElement {
  const { t } = useTranslation();
  const caption = t('disruptions.caption', {
    time: formatDayAndTime(hasData(loadState) ? loadState.updatedAt : now, now),
  });

  return (
    <List
      data={buildListItems(entries, isFiltered)}
      keyExtractor={item =>
        'disruption' in item ? item.disruption.id : `heading-${item.category}`
      }
      getItemType={item => ('disruption' in item ? 'entry' : 'heading')}
      renderItem={({ item, index }) => (
        <View style={styles.item}>
          {'disruption' in item ? (
            <DisruptionCard
              {...createDisruptionCardModel(item, now)}
              onPress={onDisruptionPress}
            />
          ) : (
            <CategoryHeading
              {...item}
              caption={index === 0 ? caption : undefined}
            />
          )}
        </View>
      )}
      ListFooterComponent={footer}
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={loadState.isRefreshing}
      onRefresh={() => retryLoad(loadState)}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  item: { gap: spacing.md, paddingBottom: spacing.md },
});
