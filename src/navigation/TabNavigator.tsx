import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/ui';
import { i18n } from '../i18n/i18n';
import {
  iconSizes,
  MAX_BAR_FONT_SCALE,
  sizes,
  spacing,
  useTheme,
} from '../theme';
import type { TabParamList } from '../types/navigation';
import { SHARED_SCREENS, Stack, STACK_SCREEN_OPTIONS } from './stack';
import { TabHeader } from './TabHeader';
import { TABS, type TabDefinition } from './tabs';

const Tab = createBottomTabNavigator<TabParamList>();

function TabStack({ rootName, rootComponent }: TabDefinition): ReactElement {
  return (
    <Stack.Navigator screenOptions={STACK_SCREEN_OPTIONS}>
      <Stack.Screen
        name={rootName}
        component={rootComponent}
        options={{ header: () => <TabHeader rootName={rootName} /> }}
      />
      {SHARED_SCREENS}
    </Stack.Navigator>
  );
}

function createTabOptions({
  rootName,
  icon: TabIcon,
}: TabDefinition): BottomTabNavigationOptions {
  const label = i18n.t(`common.tabLabel.${rootName}`);
  return {
    title: label,
    tabBarAccessibilityLabel: label,
    tabBarIcon: ({ focused, color }) => (
      <TabIcon
        size={iconSizes.lg}
        color={color}
        strokeWidth={focused ? 2.4 : 1.8}
      />
    ),
    tabBarLabel: ({ focused, color }) => (
      <Text
        variant="tabLabel"
        weight={focused ? 'bold' : 'semiBold'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={[styles.label, { color }]}
      >
        {label}
      </Text>
    ),
  };
}

export function TabNavigator(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.primaryText,
        tabBarInactiveTintColor: colors.captionText,
        tabBarStyle: { height: sizes.tabBar + bottom },
      }}
    >
      {TABS.map(tab => (
        <Tab.Screen
          key={tab.rootName}
          name={`${tab.rootName}Tab`}
          options={createTabOptions(tab)}
        >
          {() => <TabStack {...tab} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // An enlarged label needs the padding of its tab.
  label: { maxWidth: '120%', marginHorizontal: -spacing.xs },
});
