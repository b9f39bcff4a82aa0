import { ScrollScreen } from '../components/base/ScrollScreen';

export function CreditsScreen() {
  return <ScrollScreen title="Credits" />;
}
