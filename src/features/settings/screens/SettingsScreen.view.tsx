import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { SectionTitle, Text } from '../../../components/ui';
import { selectWidgetFavourites } from '../../../domain/boards/favourites';
import {
  MAX_FAVOURITE_COUNT,
  MAX_WIDGET_FAVOURITE_COUNT,
} from '../../../domain/limits';
import { restoreStop } from '../../../domain/places/stop';
import { getStopKey } from '../../../domain/boards/stopBoard';
import type { Place } from '../../../domain/types';
import { useBottomInset } from '../../../hooks/useBottomInset';
import { sizes, spacing } from '../../../theme';
import { NoFavouritesCard } from '../../departures';
import { DataSection, type DataSectionProps } from '../components/DataSection';
import { PlacesSection } from '../components/PlacesSection';
import { WidgetFavouriteRow } from '../components/WidgetFavouriteRow';
import type { WidgetFavourites } from '../hooks/useWidgetFavourites';

/** A pan gesture outside the column of drag handles would block the back swipe. */
const DRAG_AREA = { left: -spacing.lg, width: sizes.touchTarget + spacing.xs };

interface SettingsScreenViewProps extends DataSectionProps {
  places: Place[];
  widgetFavourites: WidgetFavourites;
  version: string;
}

export function SettingsScreenView({
  places,
  widgetFavourites: { favourites, moveFavourite, setInWidget },
  version,
  ...dataSectionProps
}: SettingsScreenViewProps): ReactElement {
  const { t } = useTranslation();
  const paddingBottom = useBottomInset() + spacing.lg;
  const panGesture = useMemo(() => Gesture.Pan().hitSlop(DRAG_AREA), []);
  const shownFavourites = selectWidgetFavourites(favourites);
  const defaultFavourite = shownFavourites.find(({ inWidget }) => !inWidget);
  const countLabel = t('settings.widgets.count', {
    count: shownFavourites.length,
    maxCount: MAX_WIDGET_FAVOURITE_COUNT,
  });

  return (
    <ReorderableList
      data={favourites}
      keyExtractor={favourite => getStopKey(restoreStop(favourite))}
      renderItem={({ item, index }) => (
        <WidgetFavouriteRow
          favourite={item}
          index={index}
          rowCount={favourites.length}
          onMove={moveFavourite}
          onChangeInWidget={setInWidget}
        />
      )}
      initialNumToRender={MAX_FAVOURITE_COUNT}
      panGesture={panGesture}
      onReorder={({ from, to }) => moveFavourite(from, to)}
      ListHeaderComponent={
        <View style={styles.header}>
          <PlacesSection places={places} />
          <SectionTitle
            title={t('settings.widgets.title')}
            tag={{ label: countLabel, severity: 'primary' }}
          />
        </View>
      }
      ListEmptyComponent={<NoFavouritesCard />}
      ListFooterComponent={
        <View style={styles.footer}>
          {defaultFavourite && (
            <Text variant="caption" color="captionText">
              {t('settings.widgets.defaultStop', {
                stopName: defaultFavourite.stopName,
              })}
            </Text>
          )}
          {favourites.length > 1 && (
            <Text variant="caption" color="captionText">
              {t('settings.widgets.explanation')}
            </Text>
          )}
          <DataSection {...dataSectionProps} />
          <View accessible>
            <Text variant="caption" color="captionText" style={styles.about}>
              {t('settings.privacy')}
            </Text>
            <Text variant="caption" color="captionText" style={styles.about}>
              {t('settings.version', { version })}
            </Text>
          </View>
        </View>
      }
      contentContainerStyle={[styles.content, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  about: { textAlign: 'center' },
});
