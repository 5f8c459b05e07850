import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { StopBoardScreen } from '../features/departures';
import { ResultsScreen } from '../features/results';
import { TripDetailScreen } from '../features/trips';
import { i18n } from '../i18n/i18n';
import type { StackParamList } from '../types/navigation';

export const Stack = createNativeStackNavigator<StackParamList>();

export const STACK_SCREEN_OPTIONS: NativeStackNavigationOptions = {
  // Each screen sets its title with ScreenHeader.
  title: '',
  headerTitleAlign: 'center',
  headerBackTitle: i18n.t('common.back'),
  headerBackButtonDisplayMode: 'minimal',
};

/**
 * Registered in every stack: opened from a tab they keep the tab bar, and
 * opened from a full-screen map they cover it.
 */
export const SHARED_SCREENS = (
  <>
    <Stack.Screen
      name="Results"
      component={ResultsScreen}
      options={{ headerShown: false }}
    />
    <Stack.Screen name="StopBoard" component={StopBoardScreen} />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </>
);
