import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { IdentifyScreen } from '../screens/IdentifyScreen';
import { deferScreen } from './deferScreen';
import { DEFERRED_TABS, type TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabParamList>();

const deferredTabs = DEFERRED_TABS.map((name) => (
  <Tab.Screen key={name} name={name} component={deferScreen(`${name}Screen`)} />
));

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Identify" component={IdentifyScreen} />
      {deferredTabs}
    </Tab.Navigator>
  );
}
