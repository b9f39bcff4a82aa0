import { ScrollScreen } from '../components/base/ScrollScreen';

export function GameScreen() {
  return <ScrollScreen title="Game" />;
}
