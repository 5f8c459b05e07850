import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getPlaceIcon } from '../../../components/transit';
import { IconTile, ListRow } from '../../../components/ui';
import { MAX_OWN_PLACE_COUNT } from '../../../domain/limits';
import type { Location, PlaceIdentity } from '../../../domain/types';
import { formatPlaceName } from '../../../i18n/formatPlaceName';
import { useEditPlace } from '../hooks/useEditPlace';

/** Opens the editor of `place`, which has no `location` while it is unset. */
export function PlaceRow({
  place,
}: {
  place: PlaceIdentity & { location?: Location };
}): ReactElement {
  const { t } = useTranslation();
  const editPlace = useEditPlace();
  return (
    <ListRow
      leading={
        <IconTile
          icon={getPlaceIcon(place)}
          severity={place.location ? 'primary' : 'neutral'}
        />
      }
      title={formatPlaceName(place)}
      subtitle={place.location?.label ?? t('places.setAddress')}
      hasChevron
      onPress={() => editPlace(place)}
    />
  );
}

export function AddPlaceRow({
  ownPlaceCount,
}: {
  ownPlaceCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canAddPlace = ownPlaceCount < MAX_OWN_PLACE_COUNT;
  return (
    <ListRow
      leading={<IconTile icon={Plus} />}
      title={t('places.own.add')}
      subtitle={
        canAddPlace
          ? t('places.own.examples')
          : t('places.own.limitReached', { count: MAX_OWN_PLACE_COUNT })
      }
      hasChevron={canAddPlace}
      disabled={!canAddPlace}
      onPress={() => navigation.navigate('OwnPlace', {})}
    />
  );
}
