import { getSpecies, SPECIES } from '@leafmark/domain/catalogue';
import { findDifference, getGuideEntry } from '@leafmark/domain/guide';
import {
  findProbableGenus,
  formatScore,
  isLowConfidence,
  type Assessment,
  type Candidate,
  type ProbableGenus,
} from '@leafmark/domain/recognition';
import { useNavigation } from '@react-navigation/native';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { Text } from '../base/Text';

const LOW_CONFIDENCE_MESSAGE = 'Low confidence, try another leaf';

function GenusNotice({
  name,
  score,
  isSure,
  speciesIds,
  hasQuestion,
}: ProbableGenus & { hasQuestion: boolean }) {
  const subject = isSure ? name.charAt(0).toUpperCase() + name.slice(1) : `Probably ${name}`;
  const featureToCheck =
    findDifference(...speciesIds) ??
    speciesIds
      .map((speciesId) => `${getSpecies(speciesId).commonName}: ${getGuideEntry(speciesId).fieldMarks[0]}`)
      .join('\n');
  return (
    <Notice
      tone="success"
      icon="magnify"
      title={`${subject}: ${formatScore(score)}`}
      message={hasQuestion ? undefined : featureToCheck}
    />
  );
}

export function NoPlantNotice({ onRetake }: { onRetake: (() => void) | undefined }) {
  const navigation = useNavigation();
  return (
    <Notice tone="warning" icon="image-search-outline" title="No plant in this picture">
      <Text variant="label">{LOW_CONFIDENCE_MESSAGE}</Text>
      <Text variant="note">
        Fill the frame with one leaf, flower, fruit or twig. Use even light, and wait for the camera to focus.
      </Text>
      <Row>
        {onRetake && <Button label="Retake photo" compact onPress={onRetake} />}
        <Button label="Photo tips" variant="secondary" compact onPress={() => navigation.navigate('Help')} />
      </Row>
    </Notice>
  );
}

interface ResultNoticesProps extends Pick<Assessment, 'isOutsideGuide'> {
  ranking: readonly Candidate[];
  /** A question follows, which says what to check. */
  hasQuestion: boolean;
}

export function ResultNotices({ ranking, isOutsideGuide, hasQuestion }: ResultNoticesProps) {
  const isUncertain = isLowConfidence(ranking);
  const probableGenus = findProbableGenus(ranking);

  if (isOutsideGuide) {
    return (
      <Notice tone="warning" icon="help-circle-outline" title="This may not be in the guide">
        {isUncertain && <Text variant="label">{LOW_CONFIDENCE_MESSAGE}</Text>}
        <Text variant="note">
          {`It looks more like another plant than any of the guide’s ${SPECIES.length} trees. “None match” still saves your find.`}
        </Text>
      </Notice>
    );
  }
  return (
    <>
      {probableGenus && <GenusNotice {...probableGenus} hasQuestion={hasQuestion} />}
      {isUncertain && (
        <Notice
          tone="warning"
          title={LOW_CONFIDENCE_MESSAGE}
          message={
            probableGenus
              ? undefined
              : 'A whole leaf, flat on a plain background, works best. A flower or fruit helps too.'
          }
        />
      )}
    </>
  );
}
