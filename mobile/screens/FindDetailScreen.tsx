import { ScrollScreen } from '../components/base/ScrollScreen';

export function FindDetailScreen() {
  return <ScrollScreen title="FindDetail" />;
}
