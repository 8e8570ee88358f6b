import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { Text } from '../components/Text';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const RouteName = ({ route }) => <Text>{route.name} screen</Text>;
const getTab = name => screen.getByRole('tab', { name });

function renderTabs() {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        tabBar={props => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        <Tabs.Screen name="Dashboard" component={RouteName} />
        <Tabs.Screen name="Food" component={RouteName} />
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

test('pressing a tab selects it and shows its screen', async () => {
  renderTabs();
  await userEvent.press(getTab('Food'));
  expect(getTab('Food')).toBeSelected();
  expect(getTab('Dashboard')).not.toBeSelected();
  expect(screen.getByText('Food screen')).toBeOnTheScreen();
});

const getTabStyle = name => StyleSheet.flatten(getTab(name).props.style);

test('the selected tab has its own background until the indicator is measured', () => {
  renderTabs();
  expect(getTabStyle('Dashboard')).toHaveProperty('backgroundColor');
  fireEvent(getTab('Dashboard'), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 80, height: 52 } },
  });
  expect(getTabStyle('Dashboard')).not.toHaveProperty('backgroundColor');
});
