import { ScrollScreen } from '../components/base/ScrollScreen';

export function GamesScreen() {
  return <ScrollScreen title="Games" />;
}
