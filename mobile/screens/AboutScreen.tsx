import { ScrollScreen } from '../components/base/ScrollScreen';

export function AboutScreen() {
  return <ScrollScreen title="About" />;
}
