import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DataAgeBanner, ProviderContent } from '../../../components/states';
import { Divider, List, type Action } from '../../../components/ui';
import type { NearbyStop } from '../../../domain/boards/nearby';
import { getStopKey } from '../../../domain/boards/stopBoard';
import type { Stop } from '../../../domain/types';
import type { LoadState } from '../../../data/hooks/useLoadState';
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
    <List<NearbyStop>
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
            <DataAgeBanner loadState={stopList.loadState} position="inline" />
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
