import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { colors } from '../styles/tokens';
import { deferScreen } from './deferScreen';
import { linking } from './linking';
import type { StackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.background },
};

const FindDetailScreen = deferScreen('FindDetailScreen');
const otherScreens = (
  [
    'Results',
    'AddPhoto',
    'SpeciesDetail',
    'FindPhoto',
    'Game',
    'TreeKey',
    'Compare',
    'MonthlyTrees',
    'Album',
    'Settings',
    'SignIn',
    'About',
    'Help',
    'Privacy',
    'Credits',
  ] as const
).map((name) => <Stack.Screen key={name} name={name} component={deferScreen(`${name}Screen`)} />);

export function RootNavigator() {
  return (
    <NavigationContainer linking={linking} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {/* The id keeps one editor for each Find in the stack. */}
        <Stack.Screen name="FindDetail" component={FindDetailScreen} getId={({ params }) => params.findId} />
        {otherScreens}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
