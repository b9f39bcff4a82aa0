import { selectQuestionForScores } from '@leafmark/domain/key';
import { getPhotographedPart } from '@leafmark/domain/nextPhoto';
import { assessScores, isLowConfidence } from '@leafmark/domain/recognition';
import { formatCount } from '@leafmark/domain/text';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { DisplayedResult } from '../../hooks/useDisplayedResult';
import type { RecognitionResult } from '../../store';
import { BelowFold } from '../base/BelowFold';
import { Button } from '../base/Button';
import { SettingsGroup } from '../settings/SettingsGroup';
import { CandidateCard } from './CandidateCard';
import { NextSteps } from './NextSteps';
import { OneQuestion } from './OneQuestion';
import { NoPlantNotice, ResultNotices } from './ResultNotices';

const LEADING_CARD_COUNT = 2;

interface CandidateListProps extends Pick<DisplayedResult, 'candidates' | 'ranking' | 'keyResponse'> {
  findId: string;
  result: RecognitionResult;
  onRespond: (response: DisplayedResult['keyResponse']) => void;
  onRetake: (() => void) | undefined;
}

export function CandidateList({
  findId,
  result,
  candidates,
  ranking,
  keyResponse,
  onRespond,
  onRetake,
}: CandidateListProps) {
  const navigation = useNavigation();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const { hasNoPlant, isOutsideGuide, credibleCount } = assessScores({ ...result, candidates });
  const suggestedQuestionId = useMemo(
    () =>
      selectQuestionForScores(result.candidates, {
        part: getPhotographedPart(result.subject),
        month: new Date().getMonth() + 1,
      }),
    [result],
  );
  const questionId = hasNoPlant ? undefined : (keyResponse?.questionId ?? suggestedQuestionId);

  const cards = candidates.map((candidate, index) => {
    const { speciesId } = candidate;
    const secondSpeciesId = candidates[index === 0 ? 1 : 0]?.speciesId;
    return (
      <CandidateCard
        key={speciesId}
        candidate={candidate}
        isBestMatch={index === 0 && !isLowConfidence(candidates) && !isOutsideGuide}
        onOpen={() => navigation.navigate('SpeciesDetail', { speciesId, findId })}
        onCompare={
          secondSpeciesId === undefined
            ? undefined
            : () => navigation.navigate('Compare', { firstSpeciesId: speciesId, secondSpeciesId, findId })
        }
        findId={findId}
      />
    );
  });
  const credibleCards = cards.slice(0, credibleCount);
  const foldedCards = cards.slice(credibleCount);
  const foldedLabel = formatCount(foldedCards.length, 'unlikely match', 'unlikely matches');

  return (
    <>
      {hasNoPlant ? (
        <NoPlantNotice onRetake={onRetake} />
      ) : (
        <ResultNotices
          ranking={ranking}
          isOutsideGuide={isOutsideGuide}
          hasQuestion={questionId !== undefined}
        />
      )}
      {/* The question follows the leader, so that "This is it" stays on a small screen. */}
      {credibleCards[0]}
      {questionId && (
        <OneQuestion questionId={questionId} answerId={keyResponse?.answerId} onRespond={onRespond} />
      )}
      {credibleCards.slice(1, LEADING_CARD_COUNT)}
      <BelowFold>
        {!hasNoPlant && <NextSteps findId={findId} candidates={candidates} keyResponse={keyResponse} />}
        {credibleCount > LEADING_CARD_COUNT && (
          <SettingsGroup title="Other matches">{credibleCards.slice(LEADING_CARD_COUNT)}</SettingsGroup>
        )}
        {foldedCards.length > 0 && (
          <Button
            label={`${isUnfolded ? 'Hide' : 'Show'} ${foldedLabel}`}
            icon={isUnfolded ? 'chevron-up' : 'chevron-down'}
            variant="plain"
            compact
            onPress={() => setIsUnfolded(!isUnfolded)}
          />
        )}
        {isUnfolded && foldedCards}
      </BelowFold>
    </>
  );
}
