// One chunk on web. Metro would load any code shared between separate chunks before the first screen.
export { AboutScreen } from '../screens/AboutScreen';
export { CollectionScreen } from '../screens/CollectionScreen';
export { CompareScreen } from '../screens/CompareScreen';
export { CreditsScreen } from '../screens/CreditsScreen';
export { FindDetailScreen } from '../screens/FindDetailScreen';
export { GameScreen } from '../screens/GameScreen';
export { GamesScreen } from '../screens/GamesScreen';
export { GuideScreen } from '../screens/GuideScreen';
export { HelpScreen } from '../screens/HelpScreen';
export { LeafKeyScreen } from '../screens/LeafKeyScreen';
export { MapScreen } from '../screens/MapScreen';
export { PrivacyScreen } from '../screens/PrivacyScreen';
export { ResultsScreen } from '../screens/ResultsScreen';
export { SettingsScreen } from '../screens/SettingsScreen';
export { SignInScreen } from '../screens/SignInScreen';
export { SpeciesDetailScreen } from '../screens/SpeciesDetailScreen';
