import { ScrollScreen } from '../components/base/ScrollScreen';

export function LeafKeyScreen() {
  return <ScrollScreen title="LeafKey" />;
}
