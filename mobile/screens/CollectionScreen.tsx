import { ScrollScreen } from '../components/base/ScrollScreen';

export function CollectionScreen() {
  return <ScrollScreen title="Collection" />;
}
