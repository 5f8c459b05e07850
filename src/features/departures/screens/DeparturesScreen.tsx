import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import type { Stop } from '../../../domain/types';
import { useAndroidBackButton } from '../../../hooks/useAndroidBackButton';
import { useUserData } from '../../../store';
import { useFavouriteList } from '../hooks/useFavouriteList';
import { DeparturesScreenView } from './DeparturesScreen.view';

export function DeparturesScreen(): ReactElement {
  const navigation = useNavigation();
  const favourites = useUserData(state => state.favourites);
  const recentStops = useUserData(state => state.recentStops);
  const favouriteList = useFavouriteList(favourites);
  const [searchText, setSearchText] = useState('');
  const isSearching = useIsFocused() && searchText !== '';

  const openStop = useCallback(
    (stop: Stop) => {
      Keyboard.dismiss();
      navigation.navigate('StopBoard', { stop });
      setSearchText('');
    },
    [navigation],
  );

  useAndroidBackButton(isSearching ? () => setSearchText('') : null);

  return (
    <DeparturesScreenView
      searchText={searchText}
      favourites={favourites}
      favouriteList={favouriteList}
      recentStops={recentStops}
      onChangeSearchText={setSearchText}
      onOpenStop={openStop}
      onOpenNearby={() =>
        navigation.navigate('Tabs', {
          screen: 'NearbyTab',
          params: { screen: 'Nearby', pop: true },
        })
      }
    />
  );
}
