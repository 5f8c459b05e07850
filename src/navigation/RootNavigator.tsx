import type { ReactElement } from 'react';
import { ContactsScreen } from '../features/contacts';
import {
  AlternativesScreen,
  JourneyDetailScreen,
} from '../features/journeyDetail';
import { OwnPlaceScreen, PlacesScreen } from '../features/places';
import { LocationSearchScreen, MapPickerScreen } from '../features/planner';
import { AttributionScreen, SettingsScreen } from '../features/settings';
import { VehicleMapScreen } from '../features/trips';
import { SHARED_SCREENS, Stack, STACK_SCREEN_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';

export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Group screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="JourneyDetail" component={JourneyDetailScreen} />
        <Stack.Screen name="VehicleMap" component={VehicleMapScreen} />
      </Stack.Group>
      <Stack.Screen name="LocationSearch" component={LocationSearchScreen} />
      <Stack.Screen name="Contacts" component={ContactsScreen} />
      <Stack.Screen name="Places" component={PlacesScreen} />
      <Stack.Screen name="OwnPlace" component={OwnPlaceScreen} />
      <Stack.Screen
        name="MapPicker"
        component={MapPickerScreen}
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="Alternatives" component={AlternativesScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Attribution" component={AttributionScreen} />
      {SHARED_SCREENS}
    </Stack.Navigator>
  );
}
