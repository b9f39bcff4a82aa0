import { ScrollScreen } from '../components/base/ScrollScreen';

export function PrivacyScreen() {
  return <ScrollScreen title="Privacy" />;
}
