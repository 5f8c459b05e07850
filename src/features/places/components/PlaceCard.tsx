import CircleX from 'lucide-react-native/icons/circle-x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getPlaceIcon } from '../../../components/transit';
import { Card, IconButton, IconTile, ListRow } from '../../../components/ui';
import type { Place, PlaceSlot } from '../../../domain/types';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { spacing } from '../../../theme';

interface PlaceCardProps extends PropsWithChildren {
  slot: PlaceSlot;
  place: Place | undefined;
  isOpen: boolean;
  onToggle: (slot: PlaceSlot) => void;
  onClear: (place: Place) => void;
}

/** Shows `children` while it is open. */
export function PlaceCard({
  slot,
  place,
  isOpen,
  onToggle,
  onClear,
  children,
}: PlaceCardProps): ReactElement {
  const { t } = useTranslation();
  const name = formatPlaceName({ slot });

  return (
    <Card isHighlighted={isOpen}>
      <View style={styles.header}>
        <ListRow
          leading={
            <IconTile
              icon={getPlaceIcon({ slot })}
              severity={place ? 'primary' : 'neutral'}
            />
          }
          title={name}
          subtitle={place?.location.label ?? t('places.noAddress')}
          aria-expanded={isOpen}
          onPress={() => onToggle(slot)}
          style={styles.row}
        />
        {place && (
          <IconButton
            icon={CircleX}
            color="captionText"
            accessibilityLabel={t('places.clear', { name })}
            onPress={() => onClear(place)}
          />
        )}
      </View>
      {isOpen && children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
  },
  row: { flex: 1, paddingRight: spacing.xs },
});
