import { findDifference, getGuideEntry } from '@leafmark/domain/guide';
import { getSpecies } from '@leafmark/domain/catalogue';
import {
  findProbableGenus,
  isLowConfidence,
  type Candidate,
  type ProbableGenus,
} from '@leafmark/domain/recognition';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { BelowFold } from '../base/BelowFold';
import { Notice } from '../base/Notice';
import { CandidateCard } from './CandidateCard';
import { UseTreeKeyButton } from './UseTreeKeyButton';

const IMMEDIATE_CARD_COUNT = 2;

function describeFeatureToCheck({ speciesIds }: ProbableGenus): string {
  return (
    findDifference(...speciesIds) ??
    speciesIds
      .map((speciesId) => `${getSpecies(speciesId).commonName}: ${getGuideEntry(speciesId).fieldMarks[0]}`)
      .join('\n')
  );
}

interface CandidateListProps {
  findId: string;
  candidates: readonly Candidate[];
}

export function CandidateList({ findId, candidates }: CandidateListProps) {
  const navigation = useNavigation();
  const isUncertain = isLowConfidence(candidates);
  const probableGenus = findProbableGenus(candidates);

  return (
    <>
      {isUncertain && (
        <Notice
          tone="warning"
          title="Low confidence, try another leaf"
          message="Pick a whole, typical leaf, lay it flat on a plain background and fill the frame."
        >
          <UseTreeKeyButton findId={findId} />
        </Notice>
      )}
      {probableGenus && (
        <Notice
          tone="success"
          icon="magnify"
          title={`Probably ${probableGenus.name}`}
          message={describeFeatureToCheck(probableGenus)}
        />
      )}
      {candidates.map((candidate, index) => {
        const { speciesId } = candidate;
        const bestAlternative = candidates[index === 0 ? 1 : 0];
        const Wrapper = index < IMMEDIATE_CARD_COUNT ? Fragment : BelowFold;
        return (
          <Wrapper key={speciesId}>
            <CandidateCard
              candidate={candidate}
              isBestMatch={index === 0 && !isUncertain}
              onOpen={() => navigation.navigate('SpeciesDetail', { speciesId, findId })}
              onCompare={
                bestAlternative &&
                (() =>
                  navigation.navigate('Compare', {
                    firstSpeciesId: speciesId,
                    secondSpeciesId: bestAlternative.speciesId,
                    findId,
                  }))
              }
              findId={findId}
            />
          </Wrapper>
        );
      })}
    </>
  );
}
