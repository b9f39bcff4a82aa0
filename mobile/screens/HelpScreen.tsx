import { ScrollScreen } from '../components/base/ScrollScreen';

export function HelpScreen() {
  return <ScrollScreen title="Help" />;
}
