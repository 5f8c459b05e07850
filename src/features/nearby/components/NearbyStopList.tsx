import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { OfflineBanner, ProviderContent } from '../../../components/states';
import { Divider, type Action } from '../../../components/ui';
import type { NearbyStop } from '../../../domain/boards/nearby';
import { getStopKey } from '../../../domain/boards/stopBoard';
import type { Stop } from '../../../domain/types';
import type { LoadState } from '../../../hooks/useLoadState';
import { useStopList } from '../../departures';
import { NearbySkeleton } from './NearbySkeleton';
import { MIN_ROW_HEIGHT, NearbyStopRow } from './NearbyStopRow';

interface NearbyStopListProps {
  nearbyStops: NearbyStop[];
  loadState: LoadState;
  /** The list has the height of the expanded sheet; only this part is on screen. */
  visibleHeight: number;
  header: ReactNode;
  searchAction: Action;
  onOpenStop: (stop: Stop) => void;
}

/** The banner shows the time of the departures, and retries each failed source. */
function mergeLoadStates(stops: LoadState, departures: LoadState): LoadState {
  return {
    updatedAt: departures.updatedAt,
    errorKind: stops.errorKind ?? departures.errorKind,
    isRefreshing: stops.isRefreshing || departures.isRefreshing,
    refreshData: () =>
      [stops, departures]
        .filter(({ errorKind }) => errorKind !== null)
        .forEach(({ refreshData }) => refreshData()),
  };
}

export function NearbyStopList({
  nearbyStops,
  loadState,
  visibleHeight,
  header,
  searchAction,
  onOpenStop,
}: NearbyStopListProps): ReactElement {
  const { t } = useTranslation();
  const SheetScrollView = useBottomSheetScrollableCreator();
  const stopList = useStopList(
    nearbyStops.map(({ stop }) => stop),
    Math.ceil(visibleHeight / MIN_ROW_HEIGHT),
  );

  return (
    <FlashList<NearbyStop>
      {...stopList.listProps}
      data={nearbyStops}
      keyExtractor={({ stop }) => getStopKey(stop)}
      renderItem={({ item, index }) => (
        <NearbyStopRow
          {...item}
          isViewable={stopList.viewableIndexes.includes(index)}
          onPress={onOpenStop}
        />
      )}
      renderScrollComponent={SheetScrollView}
      ItemSeparatorComponent={Divider}
      ListHeaderComponent={
        <>
          {nearbyStops.length > 0 && (
            <OfflineBanner
              loadState={mergeLoadStates(loadState, stopList.loadState)}
            />
          )}
          {header}
        </>
      }
      ListEmptyComponent={
        <ProviderContent
          loadState={loadState}
          skeleton={<NearbySkeleton />}
          emptyMessage={{
            icon: MapPinOff,
            title: t('nearby.empty.title'),
            text: t('nearby.empty.text'),
            action: searchAction,
          }}
          isInline
        />
      }
    />
  );
}
