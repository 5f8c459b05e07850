import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { LoadErrorMessage, retryLoad } from '../../../components/states';
import { List, StateMessage, Text, type Action } from '../../../components/ui';
import type { LoadState } from '../../../data/hooks/useLoadState';
import { getStopKey } from '../../../domain/boards/stopBoard';
import { NEARBY_RADIUS_METERS } from '../../../domain/limits';
import type { Stop } from '../../../domain/types';
import { formatDistance } from '../../../i18n/formatTransit';
import { createStylesHook, sizes, spacing } from '../../../theme';
import { NearbySkeleton } from './NearbySkeleton';
import { NearbyStopRow, type NearbyEntry } from './NearbyStopRow';

export interface NearbyStopListProps {
  entries: NearbyEntry[];
  loadState: LoadState;
  now: number;
  searchAction: Action;
  onOpenStop: (stop: Stop) => void;
}

function StopSeparator(): ReactElement {
  return <View style={useStyles().separator} />;
}

export function NearbyStopList({
  entries,
  loadState,
  now,
  header,
  searchAction,
  onOpenStop,
}: NearbyStopListProps & { header: ReactElement }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const SheetScrollView = useBottomSheetScrollableCreator();

  function renderEmptyState(): ReactElement {
    if (loadState.status === 'fresh') {
      return (
        <StateMessage
          icon={MapPinOff}
          title={t('nearby.empty.title')}
          text={t('nearby.empty.text')}
          action={searchAction}
          isInline
        />
      );
    }
    return loadState.errorKind === null ? (
      <NearbySkeleton />
    ) : (
      <LoadErrorMessage
        errorKind={loadState.errorKind}
        onRetry={() => retryLoad(loadState)}
        isInline
      />
    );
  }

  return (
    <List<NearbyEntry>
      testID="nearby-stop-list"
      data={entries}
      keyExtractor={({ stop }) => getStopKey(stop)}
      getItemType={({ directions }) =>
        directions.length > 0 ? 'directions' : 'badges'
      }
      renderItem={({ item }) => (
        <NearbyStopRow
          entry={item}
          listStatus={loadState.status}
          now={now}
          onPress={onOpenStop}
        />
      )}
      renderScrollComponent={SheetScrollView}
      // By default the list scrolls along with its first item when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={StopSeparator}
      ListHeaderComponent={header}
      ListEmptyComponent={renderEmptyState()}
      ListFooterComponent={
        entries.length > 0 ? (
          <Text variant="caption" color="captionText" style={styles.footer}>
            {t('nearby.stopCount', {
              count: entries.length,
              radius: formatDistance(NEARBY_RADIUS_METERS),
            })}
          </Text>
        ) : null
      }
    />
  );
}

const useStyles = createStylesHook(colors => ({
  separator: { height: 1, backgroundColor: colors.border },
  footer: {
    padding: spacing.lg,
    // DataAgeBanner can cover the end of the list.
    paddingBottom: sizes.touchTarget + spacing.xl,
    textAlign: 'center',
  },
}));
