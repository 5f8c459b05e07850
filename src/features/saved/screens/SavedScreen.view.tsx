import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DataAgeBanner, retryLoad } from '../../../components/states';
import {
  Button,
  List,
  SectionTitle,
  StateMessage,
  type TagProps,
} from '../../../components/ui';
import type { LoadState } from '../../../data/hooks/useLoadState';
import {
  OLD_JOURNEY_AGE_DAYS,
  type SavedJourneyGroups,
} from '../../../domain/guidance/savedJourneys';
import type { Journey, Place } from '../../../domain/types';
import { spacing } from '../../../theme';
import {
  SavedJourneyRow,
  type SavedGroupName,
} from '../components/SavedJourneyRow';

type ListItem =
  | { group: SavedGroupName; journey: Journey }
  /** The heading of `group`. */
  | { group: 'upcoming' | 'ended'; journey: null };

interface SavedScreenViewProps {
  groups: SavedJourneyGroups;
  /** By journey id; a journey without tags has no entry. */
  extraTags: Map<string, TagProps[]>;
  places: Place[];
  loadState: LoadState;
  now: number;
  onOpen: (journey: Journey) => void;
  onRemove: (journeys: Journey[]) => void;
  onPlan: () => void;
}

function createListItems(groups: SavedJourneyGroups): ListItem[] {
  const sectionItems = (['upcoming', 'ended'] as const)
    .filter(group => groups[group].length > 0)
    .flatMap((group): ListItem[] => [
      { group, journey: null },
      ...groups[group].map(journey => ({ group, journey })),
    ]);
  return groups.active
    ? [{ group: 'active', journey: groups.active }, ...sectionItems]
    : sectionItems;
}

export function SavedScreenView({
  groups,
  extraTags,
  loadState,
  onPlan,
  ...rowProps
}: SavedScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const items = createListItems(groups);

  function renderItem({ group, journey }: ListItem): ReactElement {
    return journey === null ? (
      <View style={styles.heading}>
        <SectionTitle title={t(`saved.${group}`)} />
      </View>
    ) : (
      <SavedJourneyRow
        {...rowProps}
        journey={journey}
        group={group}
        extraTags={extraTags.get(journey.id)}
      />
    );
  }

  if (items.length === 0) {
    return (
      <StateMessage
        icon={Bookmark}
        title={t('saved.empty.title')}
        text={t('saved.empty.text')}
        action={{ label: t('saved.empty.action'), onPress: onPlan }}
      />
    );
  }
  return (
    <>
      <List
        data={items}
        keyExtractor={({ group, journey }) => journey?.id ?? group}
        getItemType={({ journey }) => (journey ? 'journey' : 'heading')}
        renderItem={({ item }) => renderItem(item)}
        // A journey that becomes active or is restored must appear at the top.
        maintainVisibleContentPosition={{ disabled: true }}
        ListFooterComponent={
          groups.old.length > 0 ? (
            <Button
              variant="text"
              label={t('saved.removeOld', {
                count: groups.old.length,
                dayCount: OLD_JOURNEY_AGE_DAYS,
              })}
              onPress={() => rowProps.onRemove(groups.old)}
            />
          ) : null
        }
        refreshing={loadState.isRefreshing}
        onRefresh={() => retryLoad(loadState)}
        contentContainerStyle={
          groups.active ? styles.list : styles.listWithHeading
        }
      />
      <DataAgeBanner loadState={loadState} />
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.md },
  // A first heading has its own top padding.
  listWithHeading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  heading: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
