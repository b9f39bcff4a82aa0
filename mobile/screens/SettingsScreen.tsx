import { ScrollScreen } from '../components/base/ScrollScreen';

export function SettingsScreen() {
  return <ScrollScreen title="Settings" />;
}
