import { useNavigation } from '@react-navigation/native';
import type { PlaceIdentity } from '../../../domain/types';

export function useEditPlace(): (place: PlaceIdentity) => void {
  const navigation = useNavigation();
  return place =>
    'name' in place
      ? navigation.navigate('OwnPlace', { slot: place.slot })
      : navigation.navigate('Places', { slot: place.slot });
}
