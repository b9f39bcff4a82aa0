import { StyleSheet } from 'react-native';
import { Button } from '../components/base/Button';
import { MissingFindScreen } from '../components/find/MissingFindScreen';
import { Row } from '../components/base/Row';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { CandidateList } from '../components/identify/CandidateList';
import { PhotoHero } from '../components/identify/PhotoHero';
import { RecognitionProgress } from '../components/identify/RecognitionProgress';
import { showSaveError } from '../hooks/showToast';
import { useGoBack } from '../hooks/useGoBack';
import { useResolveFind } from '../hooks/useResolveFind';
import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { discardCapture, selectCandidates, selectFindById, selectRecognitionStatus } from '../store';

const PHOTO_HEIGHT = 220;

export function ResultsScreen({ route }: StackScreenProps<'Results'>) {
  const { findId, isNewCapture } = route.params;
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const find = useAppSelector((state) => selectFindById(state, findId));
  const status = useAppSelector((state) => selectRecognitionStatus(state, findId));
  const candidates = useAppSelector((state) => selectCandidates(state, findId));
  const { chooseNoMatch } = useResolveFind(findId);

  if (!find || !status) return <MissingFindScreen />;

  function retakePhoto(): void {
    goBack();
    dispatch(discardCapture(findId)).catch(showSaveError);
  }

  const footer = (
    <Row>
      {isNewCapture && find.status === 'pending' && (
        <Button
          label="Retake"
          icon="camera-retake-outline"
          variant="secondary"
          compact
          onPress={retakePhoto}
          style={styles.action}
        />
      )}
      {status === 'ready' ? (
        <Button
          label="None match"
          icon="help-circle-outline"
          variant="secondary"
          compact
          onPress={chooseNoMatch}
          style={styles.action}
        />
      ) : (
        <Button
          key="later"
          label="Keep for later"
          icon="clock-outline"
          variant="secondary"
          compact
          onPress={goBack}
          style={styles.action}
        />
      )}
    </Row>
  );

  return (
    <ScrollScreen title="Results" footer={footer}>
      <PhotoHero find={find} height={PHOTO_HEIGHT} />
      {status === 'ready' ? (
        <CandidateList findId={findId} candidates={candidates} />
      ) : (
        <RecognitionProgress findId={findId} status={status} />
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
