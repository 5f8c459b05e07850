import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List, SectionTitle } from '../../../components/ui';
import { restoreStop } from '../../../domain/places/stop';
import { getStopKey } from '../../../domain/boards/stopBoard';
import type { Favourite, RecentStop, Stop } from '../../../domain/types';
import { spacing } from '../../../theme';
import type { StopList } from '../hooks/useStopList';
import { FavouriteCard } from './FavouriteCard';
import { NoFavouritesCard } from './NoFavouritesCard';
import { RecentStops } from './RecentStops';

export interface StoredStopListProps {
  favourites: Favourite[];
  favouriteList: StopList;
  recentStops: RecentStop[];
  onOpenStop: (stop: Stop) => void;
}

/** The favourites' cards, followed by the recent stops. */
export function StoredStopList({
  favourites,
  favouriteList: { listProps, loadState, viewableIndexes },
  recentStops,
  onOpenStop,
}: StoredStopListProps): ReactElement {
  const { t } = useTranslation();
  return (
    <List<Favourite>
      {...listProps}
      testID="stored-stop-list"
      data={favourites}
      keyExtractor={favourite => getStopKey(restoreStop(favourite))}
      renderItem={({ item, index }) => (
        <FavouriteCard
          favourite={item}
          isViewable={viewableIndexes.includes(index)}
          onPress={onOpenStop}
        />
      )}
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
      onRefresh={loadState.refreshData}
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
