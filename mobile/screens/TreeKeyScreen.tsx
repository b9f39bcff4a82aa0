import { KEY_PARTS, parseResponse } from '@leafmark/domain/key';
import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../components/base/Button';
import { ConfirmSheet } from '../components/base/ConfirmSheet';
import { IconButton } from '../components/base/IconButton';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { PhotoHero } from '../components/identify/PhotoHero';
import { AnswerHistory } from '../components/key/AnswerHistory';
import { KeyFooter } from '../components/key/KeyFooter';
import { KeyQuestion } from '../components/key/KeyQuestion';
import { KeyResult } from '../components/key/KeyResult';
import { PartQuestion } from '../components/key/PartQuestion';
import { useDiscardPrompt } from '../hooks/useDiscardPrompt';
import { useAppSelector } from '../hooks/useStore';
import { useTreeKey } from '../hooks/useTreeKey';
import type { StackScreenProps } from '../navigation/routes';
import { selectCandidates, selectFindById } from '../store';

const PHOTO_HEIGHT = 120;

export function TreeKeyScreen({ navigation, route: { params = {} } }: StackScreenProps<'TreeKey'>) {
  const { findId } = params;
  const find = useAppSelector((state) => (findId === undefined ? undefined : selectFindById(state, findId)));
  const candidates = useAppSelector((state) => find && selectCandidates(state, find.id));
  const treeKey = useTreeKey(candidates, parseResponse(params));
  const { parts, responses, state, questionId, isChoosingPart, addStep } = treeKey;
  // "This is it" identifies the Find and then closes the key.
  const discardPrompt = useDiscardPrompt(treeKey.hasNewAnswers && find?.status !== 'identified');
  const openSpecies = (speciesId: string) =>
    navigation.navigate('SpeciesDetail', { speciesId, ...(find && { findId }) });

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [responses, questionId, isChoosingPart]);

  const addPartButton = parts.length < KEY_PARTS.length && (
    <Button
      label="Add another part"
      icon="plus"
      variant={questionId ? 'plain' : 'secondary'}
      compact
      onPress={treeKey.requestPart}
    />
  );

  return (
    <ScrollScreen
      title="Tree key"
      headerActions={
        treeKey.hasStarted && <IconButton icon="restart" label="Start again" onPress={treeKey.restartKey} />
      }
      footer={<KeyFooter treeKey={treeKey} onOpenSpecies={openSpecies} />}
      scrollRef={scrollRef}
    >
      {find?.photoLocalUri !== undefined && <PhotoHero find={find} height={PHOTO_HEIGHT} />}
      {isChoosingPart && (
        <PartQuestion chosenParts={parts} hasPhotoScores={treeKey.hasPhotoScores} onChoose={addStep} />
      )}
      {questionId && (
        <>
          <KeyQuestion
            questionId={questionId}
            eyebrow={`Question ${responses.length + 1}`}
            onAnswer={(answerId) => addStep({ questionId, answerId })}
          />
          {addPartButton}
        </>
      )}
      {!isChoosingPart && !questionId && (
        <KeyResult state={state} part={parts[0]!} findId={find?.id} onOpenSpecies={openSpecies}>
          {addPartButton}
        </KeyResult>
      )}
      {responses.length > 0 && <AnswerHistory responses={responses} onRemove={treeKey.removeResponse} />}
      {discardPrompt.isOpen && (
        <ConfirmSheet
          title="Leave the key?"
          message="Your answers will be lost. To change the last one, use “Previous”."
          confirmLabel="Discard answers"
          cancelLabel="Keep going"
          onConfirm={discardPrompt.discardEdits}
          onCancel={discardPrompt.keepEditing}
        />
      )}
    </ScrollScreen>
  );
}
