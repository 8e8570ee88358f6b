import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useServices } from '../hooks/useServices';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { InventoryScreen } from '../screens/inventory/InventoryScreen';
import { ShoppingScreen } from '../screens/shopping/ShoppingScreen';
import type { ScreenProps, BottomTabRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<BottomTabRoutes>();

// A frozen tab does not render for changes made on another one.
const TAB_OPTIONS = { headerShown: false, freezeOnBlur: true };

const renderTabBar = (props: BottomTabBarProps) => <TabBar {...props} />;
const FoodScreen = () => <InventoryScreen kind="food" />;
const SuppliesScreen = () => <InventoryScreen kind="supply" />;

export function BottomTabs({ navigation }: ScreenProps<'Tabs'>) {
  const { reminders } = useServices();
  useEffect(
    () =>
      reminders.subscribeToTaps(() =>
        navigation.popTo('Tabs', { screen: 'Shopping' }),
      ),
    [navigation, reminders],
  );

  return (
    <Tabs.Navigator screenOptions={TAB_OPTIONS} tabBar={renderTabBar}>
      <Tabs.Screen name="Dashboard" component={DashboardScreen} />
      <Tabs.Screen name="Food" component={FoodScreen} />
      <Tabs.Screen name="Supplies" component={SuppliesScreen} />
      <Tabs.Screen name="Shopping" component={ShoppingScreen} />
      <Tabs.Screen name="Emergency" component={EmergencyScreen} />
    </Tabs.Navigator>
  );
}
