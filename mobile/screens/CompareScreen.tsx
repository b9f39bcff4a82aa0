import { ScrollScreen } from '../components/base/ScrollScreen';

export function CompareScreen() {
  return <ScrollScreen title="Compare" />;
}
