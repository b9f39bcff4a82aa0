import { StyleSheet } from 'react-native';
import type { useTreeKey } from '../../hooks/useTreeKey';
import { Button, type ButtonProps } from '../base/Button';
import { Row } from '../base/Row';
import { RemainingTrees } from './RemainingTrees';

interface KeyFooterProps {
  treeKey: ReturnType<typeof useTreeKey>;
  onOpenSpecies: (speciesId: string) => void;
}

function FooterButton(props: ButtonProps) {
  return <Button variant="secondary" compact style={styles.action} {...props} />;
}

export function KeyFooter({ treeKey, onOpenSpecies }: KeyFooterProps) {
  const { state, questionId, isChoosingPart, hasStarted, addStep, undoStep, requestQuestion } = treeKey;
  const isShowingResult = !questionId && !isChoosingPart;
  return (
    <>
      {(!isShowingResult || state.shortlist.length === 0) && (
        <RemainingTrees state={state} onOpenSpecies={onOpenSpecies} />
      )}
      {hasStarted && (
        <Row>
          <FooterButton label="Previous" icon="undo" onPress={undoStep} />
          {questionId && (
            <FooterButton
              label="Not sure"
              icon="help-circle-outline"
              onPress={() => addStep({ questionId })}
            />
          )}
          {isShowingResult && state.nextQuestionId && (
            <FooterButton label="Ask me another" onPress={requestQuestion} />
          )}
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
