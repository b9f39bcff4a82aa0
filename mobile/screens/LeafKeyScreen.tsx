import { useEffect, useRef } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';
import { Button } from '../components/base/Button';
import { IconButton } from '../components/base/IconButton';
import { Row } from '../components/base/Row';
import { ScrollScreen } from '../components/base/ScrollScreen';
import { PhotoHero } from '../components/identify/PhotoHero';
import { AnswerHistory } from '../components/key/AnswerHistory';
import { KeyQuestion } from '../components/key/KeyQuestion';
import { KeyResult } from '../components/key/KeyResult';
import { RemainingTrees } from '../components/key/RemainingTrees';
import { useLeafKey } from '../hooks/useLeafKey';
import { useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { selectFindById } from '../store';

const PHOTO_HEIGHT = 120;

export function LeafKeyScreen({ navigation, route }: StackScreenProps<'LeafKey'>) {
  const findId = route.params?.findId;
  const find = useAppSelector((state) => (findId === undefined ? undefined : selectFindById(state, findId)));
  const { responses, state, questionId, addResponse, removeResponse, undoStep, restartKey, refineResult } =
    useLeafKey();
  const hasStarted = responses.length > 0;
  const openSpecies = (speciesId: string) =>
    navigation.navigate('SpeciesDetail', { speciesId, ...(find && { findId }) });

  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [responses, questionId]);

  const footer = (
    <>
      {questionId && <RemainingTrees state={state} onOpenSpecies={openSpecies} />}
      <Row>
        <Button
          label="Previous"
          icon="undo"
          variant="secondary"
          compact
          disabled={!hasStarted}
          onPress={undoStep}
          style={styles.action}
        />
        {questionId && (
          <Button
            label="Not sure"
            icon="help-circle-outline"
            variant="secondary"
            compact
            onPress={() => addResponse({ questionId })}
            style={styles.action}
          />
        )}
        {!questionId && state.nextQuestionId && (
          <Button
            label="Ask me another"
            variant="secondary"
            compact
            onPress={refineResult}
            style={styles.action}
          />
        )}
      </Row>
    </>
  );

  return (
    <ScrollScreen
      title="Leaf key"
      headerActions={hasStarted && <IconButton icon="restart" label="Start again" onPress={restartKey} />}
      footer={footer}
      scrollRef={scrollRef}
    >
      {find?.photoLocalUri !== undefined && <PhotoHero find={find} height={PHOTO_HEIGHT} />}
      {questionId ? (
        <KeyQuestion
          questionId={questionId}
          questionNumber={responses.length + 1}
          onAnswer={(answerId) => addResponse({ questionId, answerId })}
        />
      ) : (
        <KeyResult state={state} findId={find?.id} onOpenSpecies={openSpecies} />
      )}
      {hasStarted && <AnswerHistory responses={responses} onRemove={removeResponse} />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
