import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { retryLoad } from '../../../components/states';
import { List, SectionTitle } from '../../../components/ui';
import { restoreStop } from '../../../domain/places/stop';
import { getStopKey } from '../../../domain/boards/stopBoard';
import type { Favourite, RecentStop, Stop } from '../../../domain/types';
import { spacing } from '../../../theme';
import type { FavouriteList } from '../hooks/useFavouriteList';
import { FavouriteCard } from './FavouriteCard';
import { NoFavouritesCard } from './NoFavouritesCard';
import { RecentStops } from './RecentStops';

export interface StoredStopListProps {
  favourites: Favourite[];
  favouriteList: FavouriteList;
  recentStops: RecentStop[];
  onOpenStop: (stop: Stop) => void;
}

/** The favourites' cards, followed by the recent stops. */
export function StoredStopList({
  favourites,
  favouriteList: { loadState, viewableIndexes, onViewableItemsChanged },
  recentStops,
  onOpenStop,
}: StoredStopListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <List<Favourite>
      testID="stored-stop-list"
      data={favourites}
      keyExtractor={favourite => getStopKey(restoreStop(favourite))}
      renderItem={({ item, index }) => (
        <FavouriteCard
          favourite={item}
          isViewable={viewableIndexes.includes(index)}
          listStatus={loadState.status}
          onPress={onOpenStop}
        />
      )}
      onViewableItemsChanged={onViewableItemsChanged}
      // By default the list scrolls along with its first item when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <SectionTitle
          title={t('departures.favourites')}
          tag={
            favourites.length > 0
              ? { label: String(favourites.length), severity: 'primary' }
              : undefined
          }
        />
      }
      ListHeaderComponentStyle={styles.block}
      ListEmptyComponent={<NoFavouritesCard style={styles.block} />}
      ListFooterComponent={
        <RecentStops
          stops={recentStops.map(restoreStop)}
          onOpenStop={onOpenStop}
        />
      }
      refreshing={loadState.isRefreshing}
      onRefresh={() => retryLoad(loadState)}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  block: { marginBottom: spacing.md },
});
