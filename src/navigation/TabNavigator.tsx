import {createBottomTabNavigator, type BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {renderErrorBoundary} from '../components/states/ScreenErrorBoundary';
import {useCodeScreenRestoration} from '../screens/Auth/pendingCode';
import {DiscoverScreen} from '../screens/Discover/DiscoverScreen';
import {HomeScreen} from '../screens/Home/HomeScreen';
import {PassesScreen} from '../screens/Invitations/PassesScreen';
import {ProfileScreen} from '../screens/Profile/ProfileScreen';
import {useIncomingLink} from './links';
import {TabBar} from './TabBar';
import type {TabRoutes} from './types';

const Tab = createBottomTabNavigator<TabRoutes>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  useIncomingLink();
  useCodeScreenRestoration('ContactCode');
  return (
    <Tab.Navigator
      screenOptions={{headerShown: false}}
      screenLayout={renderErrorBoundary}
      tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Passes" component={PassesScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
