import { ScrollScreen } from '../components/base/ScrollScreen';

export function MapScreen() {
  return <ScrollScreen title="Map" />;
}
