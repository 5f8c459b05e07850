import MapIcon from 'lucide-react-native/icons/map';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ProviderContent } from '../../../components/states';
import {
  DepartureRowSkeleton,
  TransitMap,
  useIsMapAvailable,
} from '../../../components/transit';
import { DialogSheet, ListCard, Skeleton } from '../../../components/ui';
import {
  listBoardingPoints,
  type BoardingPointLines,
} from '../../../domain/boards/boardingPoints';
import type { MapMarker } from '../../../services';
import { MODE_COLORS, radii } from '../../../theme';
import type { ScreenSelection } from '../hooks/useBoardControls';
import { useStopDepartures } from '../hooks/useStopDepartures';
import { BoardingPointRow, formatBoardingPoint } from './BoardingPointRow';

const MAP_HEIGHT_RATIO = 0.38;
const MAP_PADDING = { top: 0, bottom: 0 };

interface BoardingPointsSheetProps {
  selection: ScreenSelection;
  stopName: string;
  onClose: () => void;
}

/** A marker carries its platform. Only the selected one has a label, which would cover others. */
function createMarker(
  point: BoardingPointLines,
  isSelected: boolean,
): MapMarker {
  const { key, mode, platform } = point;
  const title = formatBoardingPoint(point);
  return {
    id: key,
    coordinates: point.point,
    accessibilityLabel: title,
    symbol: {
      kind: 'stop',
      mode,
      color: MODE_COLORS[mode],
      platform,
      label: isSelected ? title : undefined,
      isLabelProminent: true,
    },
  };
}

export function BoardingPointsSheet({
  selection,
  stopName,
  onClose,
}: BoardingPointsSheetProps): ReactElement {
  const { t } = useTranslation();
  const height = useWindowDimensions().height * MAP_HEIGHT_RATIO;
  const isMapAvailable = useIsMapAvailable();
  const { departures, loadState } = useStopDepartures({
    ...selection,
    direction: 'departures',
  });
  const [pressedKey, setPressedKey] = useState<string>();
  // The point of a pressed marker moves to the top, so that its lines are in view.
  const [firstKey, setFirstKey] = useState<string>();
  const points = listBoardingPoints(departures).sort(
    (first, second) =>
      Number(second.key === firstKey) - Number(first.key === firstKey),
  );
  const selectedKey = pressedKey ?? points.at(0)?.key;

  const map = isMapAvailable && points.length > 0 && (
    <View style={[styles.map, { height }]}>
      <TransitMap
        camera={{
          key: String(points.length),
          coordinates: points.map(({ point }) => point),
        }}
        polylines={[]}
        markers={points.map(point =>
          createMarker(point, point.key === selectedKey),
        )}
        padding={MAP_PADDING}
        onMarkerPress={key => {
          setPressedKey(key);
          setFirstKey(key);
        }}
      />
    </View>
  );

  return (
    <DialogSheet
      title={t('board.boardingPoints.title')}
      fixedContent={map}
      hasOwnGestures
      onClose={onClose}
    >
      <ProviderContent
        isInline
        loadState={loadState}
        skeleton={
          <Skeleton>
            <DepartureRowSkeleton />
          </Skeleton>
        }
        emptyMessage={
          points.length > 0
            ? null
            : {
                icon: MapIcon,
                title: t('board.empty.title.departures'),
                text: t('board.boardingPoints.empty'),
              }
        }
      >
        <ListCard>
          {points.map(point => (
            <BoardingPointRow
              key={point.key}
              point={point}
              stopName={stopName}
              isSelected={isMapAvailable && point.key === selectedKey}
              onPress={
                isMapAvailable ? () => setPressedKey(point.key) : undefined
              }
            />
          ))}
        </ListCard>
      </ProviderContent>
    </DialogSheet>
  );
}

const styles = StyleSheet.create({
  map: { borderRadius: radii.card, overflow: 'hidden' },
});
