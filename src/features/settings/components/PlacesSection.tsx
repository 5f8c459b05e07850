import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PLACE_ICONS } from '../../../components/transit';
import {
  IconTile,
  ListCard,
  ListRow,
  SectionTitle,
} from '../../../components/ui';
import { PLACE_SLOTS, type Place, type PlaceSlot } from '../../../domain/types';

interface PlacesSectionProps {
  places: Place[];
  onOpenPlace: (slot: PlaceSlot) => void;
}

export function PlacesSection({
  places,
  onOpenPlace,
}: PlacesSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('settings.places.title')} />
      <ListCard>
        {PLACE_SLOTS.map(slot => {
          const place = places.find(item => item.slot === slot);
          return (
            <ListRow
              key={slot}
              leading={
                <IconTile
                  icon={PLACE_ICONS[slot]}
                  severity={place ? 'primary' : 'neutral'}
                />
              }
              title={t(`common.place.${slot}`)}
              subtitle={place?.location.label ?? t('settings.places.unset')}
              hasChevron
              onPress={() => onOpenPlace(slot)}
            />
          );
        })}
      </ListCard>
    </>
  );
}
