import type { Find } from '@leafmark/domain/finds';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDeleteFinds } from '../../hooks/useDeleteFinds';
import { useDisplayedResult } from '../../hooks/useDisplayedResult';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useKeptCaptureToast } from '../../hooks/useKeptCaptureToast';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import {
  discardCapture,
  selectCanAddPhoto,
  selectRecognitionPhotos,
  selectRecognitionStatus,
} from '../../store';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../base/IconButton';
import { ScrollScreen } from '../base/ScrollScreen';
import { TapGuard } from '../base/TapGuard';
import { getFindName } from '../find/labels';
import { CandidateList } from './CandidateList';
import { PhotoChooser } from './PhotoChooser';
import { PhotoHero } from './PhotoHero';
import { PositionPrompt } from './PositionPrompt';
import { RecognitionProgress } from './RecognitionProgress';
import { ResultsFooter } from './ResultsFooter';
import { SecondOpinion } from './SecondOpinion';

const PHOTO_HEIGHT_RATIO = 0.235;

export function FindResults({ find, isNewCapture }: { find: Find; isNewCapture: boolean }) {
  const findId = find.id;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const deleteFinds = useDeleteFinds();
  const { runAction } = useExclusiveAction();
  const suppressKeptToast = useKeptCaptureToast(findId, isNewCapture);
  const status = useAppSelector((state) => selectRecognitionStatus(state, findId));
  const photoCount = useAppSelector((state) => selectRecognitionPhotos(state, findId).length);
  const canAddPhoto = useAppSelector((state) => selectCanAddPhoto(state, findId));
  const { result, candidates, keyResponse, ...display } = useDisplayedResult(findId);
  const photoHeight = Math.round(useWindowDimensions().height * PHOTO_HEIGHT_RATIO);
  const isPending = find.status === 'pending';

  const deleteWithUndo = () => runAction(() => deleteFinds([findId], `“${getFindName(find)}”`));

  function retakePhoto(): void {
    // An undo offer covers the shutter, so it is made only if more than one photo would be lost.
    if (photoCount > 1 || find.label !== undefined || find.notes !== undefined) deleteWithUndo();
    else runAction(() => dispatch(discardCapture(findId)));
  }

  function keepForLater(): void {
    suppressKeptToast();
    goBack();
  }

  const exits = [
    isNewCapture
      ? ({ label: 'Retake', icon: 'camera-retake-outline', onPress: retakePhoto } as const)
      : ({ label: 'Delete', icon: 'trash-can-outline', onPress: deleteWithUndo } as const),
    { label: 'Keep for later', icon: 'clock-outline', onPress: keepForLater } as const,
  ];
  const addPhoto = canAddPhoto ? () => navigation.navigate('AddPhoto', { findId, part: 'leaf' }) : undefined;

  return (
    <ScrollScreen
      title="Results"
      headerActions={
        <IconButton
          icon="pencil-outline"
          label="Edit label, date and pin"
          onPress={() => navigation.navigate('FindDetail', { findId }, { pop: true })}
        />
      }
      footer={<ResultsFooter findId={findId} exits={isPending ? exits : []} />}
    >
      <View>
        <PhotoHero find={find} height={photoHeight} />
        <PositionPrompt find={find} />
      </View>
      <PhotoChooser find={find} />
      {result && (
        <TapGuard key={display.revision} isEnabled={display.hasReplacedControls} style={styles.results}>
          {(result.isFromDevice || (photoCount > 1 && result.scoredPhotoCount < photoCount)) && (
            <SecondOpinion
              findId={findId}
              result={result}
              newerResult={display.newerResult}
              onShow={display.showNewerResult}
            />
          )}
          <CandidateList
            findId={findId}
            result={result}
            candidates={candidates}
            ranking={display.ranking}
            keyResponse={keyResponse}
            onRespond={display.setKeyResponse}
            onRetake={isNewCapture && isPending ? retakePhoto : addPhoto}
          />
        </TapGuard>
      )}
      {!result && status && status !== 'ready' && <RecognitionProgress findId={findId} status={status} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ results: { gap: spacing.ms } });
