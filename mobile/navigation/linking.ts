import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from './routes';

// On web the API shares the origin, so no path starts with one of its GET routes, such as /finds.
export const linking: LinkingOptions<StackParamList> = {
  prefixes: ['leafmark://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Identify: '', Guide: 'guide', Collection: 'collection', Map: 'map', Games: 'games' },
      },
      Results: { path: 'results/:findId', parse: { isNewCapture: (value) => value === 'true' } },
      AddPhoto: 'add-photo/:findId/:part',
      SpeciesDetail: 'species/:speciesId',
      FindDetail: 'find/:findId',
      FindPhoto: 'photo/:findId',
      Game: 'play/:gameId',
      TreeKey: 'key',
      Compare: 'compare/:firstSpeciesId/:secondSpeciesId',
      MonthlyTrees: 'this-month',
      Album: 'album',
      Settings: 'settings',
      SignIn: 'sign-in',
      About: 'about',
      Help: 'help',
      Privacy: 'privacy',
      Credits: 'credits',
    },
  },
};
