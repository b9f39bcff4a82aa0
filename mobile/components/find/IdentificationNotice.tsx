import type { Find } from '@leafmark/domain/finds';
import { useNavigation } from '@react-navigation/native';
import { useAppSelector } from '../../hooks/useStore';
import { selectCandidates, selectRecognitionStatus } from '../../store';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { RecognitionProgress } from '../identify/RecognitionProgress';
import { UseTreeKeyButton } from '../identify/UseTreeKeyButton';

/** The next steps for a Find that has no name. */
export function IdentificationNotice({ find }: { find: Find }) {
  const navigation = useNavigation();
  const findId = find.id;
  const status = useAppSelector((state) => selectRecognitionStatus(state, findId));
  const hasCandidates = useAppSelector((state) => selectCandidates(state, findId).length > 0);

  if (find.status === 'identified' || find.otherName !== undefined) return null;
  if (find.status === 'pending' && status && status !== 'ready') {
    return <RecognitionProgress findId={findId} status={status} />;
  }
  return (
    <Notice
      tone="neutral"
      icon="help-circle-outline"
      title={find.status === 'pending' && !hasCandidates ? 'No match for this photo' : 'Which tree is it?'}
      message="The tree key narrows it down in a few questions, and works without a signal."
    >
      <Row>
        {hasCandidates && (
          <Button label="Review matches" compact onPress={() => navigation.navigate('Results', { findId })} />
        )}
        <UseTreeKeyButton findId={findId} />
      </Row>
    </Notice>
  );
}
