import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DailyScreen } from '../screens/DailyScreen';
import { GalleryScreen } from '../screens/GalleryScreen';
import { HomeScreen } from '../screens/HomeScreen';
import { HomeActions } from '../screens/HomeScreen/components/HomeActions';
import { ProScreen } from '../screens/ProScreen';
import { screenOptions } from './options';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator();

export function Tabs() {
  return (
    <Tab.Navigator screenOptions={screenOptions} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={{ title: 'Sneaker Design', headerRight: () => <HomeActions /> }}
      />
      <Tab.Screen name="Gallery" component={GalleryScreen} options={{ headerShown: false }} />
      <Tab.Screen name="Daily" component={DailyScreen} options={{ title: 'Daily Inspiration' }} />
      <Tab.Screen name="Pro" component={ProScreen} />
    </Tab.Navigator>
  );
}
