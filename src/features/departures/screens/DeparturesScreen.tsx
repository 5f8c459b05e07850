import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { restoreStop } from '../../../domain/stop';
import type { Stop } from '../../../domain/types';
import { useUserData } from '../../../store';
import { useStopList } from '../hooks/useStopList';
import { DeparturesScreenView } from './DeparturesScreen.view';

export function DeparturesScreen(): ReactElement {
  const navigation = useNavigation();
  const favourites = useUserData(state => state.favourites);
  const recentStops = useUserData(state => state.recentStops);
  const favouriteList = useStopList(favourites.map(restoreStop));
  const [searchText, setSearchText] = useState('');
  const hasSearchText = searchText !== '';

  const openStop = useCallback(
    (stop: Stop) => {
      Keyboard.dismiss();
      navigation.navigate('StopBoard', { stop });
      setSearchText('');
    },
    [navigation],
  );

  // Android's back button ends a search before it leaves the tab.
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasSearchText) {
        return;
      }
      const subscription = BackHandler.addEventListener(
        'hardwareBackPress',
        () => {
          setSearchText('');
          return true;
        },
      );
      return () => subscription.remove();
    }, [hasSearchText]),
  );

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
