import { getSpecies } from '@leafmark/domain/catalogue';
import { getRoundLesson, type Round } from '@leafmark/domain/games';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Notice } from '../base/Notice';

export function RoundFeedback({ round, choiceId }: { round: Round; choiceId: string }) {
  const isCorrect = choiceId === round.speciesId;
  const title = `${isCorrect ? 'Right!' : 'Not quite.'} It’s ${getSpecies(round.speciesId).commonName}`;
  const lesson = getRoundLesson(round);
  useAnnouncement(`${title}. ${lesson}`);

  return (
    <Notice
      tone={isCorrect ? 'success' : 'error'}
      icon={isCorrect ? 'check-circle' : 'close-circle'}
      title={title}
      message={lesson}
    />
  );
}
