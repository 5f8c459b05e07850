import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, SectionTitle } from '../../../components/ui';
import { isOwnPlace } from '../../../domain/places/ownPlaces';
import { PLACE_SLOTS, type Place } from '../../../domain/types';
import { AddPlaceRow, PlaceRow } from '../../places';

export function PlacesSection({ places }: { places: Place[] }): ReactElement {
  const { t } = useTranslation();
  const standardPlaces = PLACE_SLOTS.map(
    slot => places.find(place => place.slot === slot) ?? { slot },
  );
  const ownPlaces = places.filter(isOwnPlace);
  return (
    <>
      <SectionTitle title={t('places.title')} />
      <ListCard>
        {[...standardPlaces, ...ownPlaces].map(place => (
          <PlaceRow key={place.slot} place={place} />
        ))}
        <AddPlaceRow ownPlaceCount={ownPlaces.length} />
      </ListCard>
    </>
  );
}
