import { DOUBTS, type Doubt } from '@leafmark/domain/observation';
import { shallowEqual } from 'react-redux';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { selectOpenDoubts, useShareStatus } from '../../hooks/useShareStatus';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { editFind } from '../../store';
import { Button } from '../base/Button';
import { Notice } from '../base/Notice';
import { Row } from '../base/Row';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';

const DOUBT_TEXTS: Record<Doubt, { sentence: string; caption: string }> = {
  noPosition: { sentence: 'It has no pin, so researchers can’t map it.', caption: 'No pin' },
  atSea: { sentence: 'Its pin is in the sea.', caption: 'Pin in the sea' },
  outsideRegion: {
    sentence: 'Its pin is outside Britain and Ireland, and the guide may not cover the trees there.',
    caption: 'Outside Britain and Ireland',
  },
  unsupportedByPhoto: {
    sentence: 'Leafmark doesn’t recognise this species in the photo.',
    caption: 'Species not recognised in the photo',
  },
};

/** One line for each kind of doubt that holds back any of `findIds`. */
function useDoubtLines(findIds: readonly string[]): string[] {
  return useAppSelector(
    (state) =>
      DOUBTS.flatMap((doubt) => {
        const count = findIds.filter((findId) => selectOpenDoubts(state, findId).includes(doubt)).length;
        if (count === 0) return [];
        return findIds.length === 1 ? DOUBT_TEXTS[doubt].sentence : `${DOUBT_TEXTS[doubt].caption}: ${count}`;
      }),
    shallowEqual,
  );
}

/** Asks about a Find that sharing has held back, without blocking the screen. */
export function DoubtNotice({ findId, onShare }: { findId: string; onShare: () => Promise<void> }) {
  const dispatch = useAppDispatch();
  const lines = useDoubtLines([findId]);
  const { runAction } = useExclusiveAction();
  if (useShareStatus(findId) !== 'needsCheck') return null;
  return (
    <Notice tone="warning" title="Check before sharing" message={lines.join(' ')}>
      <Row>
        <Button
          label="Keep private"
          variant="secondary"
          compact
          onPress={() => runAction(() => dispatch(editFind(findId, { shared: false })))}
        />
        <Button label="Share anyway" variant="secondary" compact onPress={() => runAction(onShare)} />
      </Row>
    </Notice>
  );
}

interface QuestionSheetProps {
  title: string;
  lines: string[];
  onAnswer: (isShared: boolean) => void;
  onClose: () => void;
}

function QuestionSheet({ title, lines, onAnswer, onClose }: QuestionSheetProps) {
  return (
    <Sheet title={title} onClose={onClose}>
      <Text>{lines.join('\n')}</Text>
      <Text variant="caption">Researchers see a record like this marked as doubtful.</Text>
      <Button label="Keep private" onPress={() => onAnswer(false)} />
      <Button label="Share anyway" variant="secondary" onPress={() => onAnswer(true)} />
    </Sheet>
  );
}

interface DoubtSheetProps extends Pick<QuestionSheetProps, 'title' | 'onAnswer'> {
  findIds: readonly string[];
}

/** Asks about held Finds. Closing it answers `false`. */
export function DoubtSheet({ title, findIds, onAnswer }: DoubtSheetProps) {
  const lines = useDoubtLines(findIds);
  return <QuestionSheet title={title} lines={lines} onAnswer={onAnswer} onClose={() => onAnswer(false)} />;
}

interface DoubtfulEditSheetProps extends Pick<QuestionSheetProps, 'onAnswer' | 'onClose'> {
  doubts: readonly Doubt[];
}

/** Asks before saving an edit that adds `doubts` to a shared Find. */
export function DoubtfulEditSheet({ doubts, ...sheetProps }: DoubtfulEditSheetProps) {
  const lines = doubts.map((doubt) => DOUBT_TEXTS[doubt].sentence);
  return <QuestionSheet {...sheetProps} title="Still share this find?" lines={lines} />;
}
