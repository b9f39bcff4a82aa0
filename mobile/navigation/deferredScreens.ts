/* eslint-disable @typescript-eslint/no-require-imports -- `require` evaluates a screen only when called. */

/**
 * In the order in which users are likely to need them. They are one chunk on web, because Metro loads any
 * code shared between separate chunks before the first screen.
 */
export const SCREEN_LOADERS = {
  ResultsScreen: () =>
    (require('../screens/ResultsScreen') as typeof import('../screens/ResultsScreen')).ResultsScreen,
  GuideScreen: () =>
    (require('../screens/GuideScreen') as typeof import('../screens/GuideScreen')).GuideScreen,
  FindDetailScreen: () =>
    (require('../screens/FindDetailScreen') as typeof import('../screens/FindDetailScreen')).FindDetailScreen,
  CollectionScreen: () =>
    (require('../screens/CollectionScreen') as typeof import('../screens/CollectionScreen')).CollectionScreen,
  SpeciesDetailScreen: () =>
    (require('../screens/SpeciesDetailScreen') as typeof import('../screens/SpeciesDetailScreen'))
      .SpeciesDetailScreen,
  AddPhotoScreen: () =>
    (require('../screens/AddPhotoScreen') as typeof import('../screens/AddPhotoScreen')).AddPhotoScreen,
  MapScreen: () => (require('../screens/MapScreen') as typeof import('../screens/MapScreen')).MapScreen,
  GamesScreen: () =>
    (require('../screens/GamesScreen') as typeof import('../screens/GamesScreen')).GamesScreen,
  GameScreen: () => (require('../screens/GameScreen') as typeof import('../screens/GameScreen')).GameScreen,
  TreeKeyScreen: () =>
    (require('../screens/TreeKeyScreen') as typeof import('../screens/TreeKeyScreen')).TreeKeyScreen,
  CompareScreen: () =>
    (require('../screens/CompareScreen') as typeof import('../screens/CompareScreen')).CompareScreen,
  MonthlyTreesScreen: () =>
    (require('../screens/MonthlyTreesScreen') as typeof import('../screens/MonthlyTreesScreen'))
      .MonthlyTreesScreen,
  AlbumScreen: () =>
    (require('../screens/AlbumScreen') as typeof import('../screens/AlbumScreen')).AlbumScreen,
  FindPhotoScreen: () =>
    (require('../screens/FindPhotoScreen') as typeof import('../screens/FindPhotoScreen')).FindPhotoScreen,
  SettingsScreen: () =>
    (require('../screens/SettingsScreen') as typeof import('../screens/SettingsScreen')).SettingsScreen,
  SignInScreen: () =>
    (require('../screens/SignInScreen') as typeof import('../screens/SignInScreen')).SignInScreen,
  HelpScreen: () => (require('../screens/HelpScreen') as typeof import('../screens/HelpScreen')).HelpScreen,
  AboutScreen: () =>
    (require('../screens/AboutScreen') as typeof import('../screens/AboutScreen')).AboutScreen,
  PrivacyScreen: () =>
    (require('../screens/PrivacyScreen') as typeof import('../screens/PrivacyScreen')).PrivacyScreen,
  CreditsScreen: () =>
    (require('../screens/CreditsScreen') as typeof import('../screens/CreditsScreen')).CreditsScreen,
};
