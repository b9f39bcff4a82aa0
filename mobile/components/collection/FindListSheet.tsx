import type { Find } from '@leafmark/domain/finds';
import { StyleSheet } from 'react-native';
import { useOpenFind } from '../../hooks/useOpenFind';
import { spacing } from '../../styles/tokens';
import { Sheet } from '../base/Sheet';
import { FindList } from './FindList';

interface FindListSheetProps {
  title: string;
  finds: readonly Find[];
  onClose: () => void;
}

export function FindListSheet({ title, finds, onClose }: FindListSheetProps) {
  const openFind = useOpenFind();
  return (
    <Sheet title={title} layout="list" onClose={onClose}>
      <FindList
        finds={finds}
        onOpen={(find) => {
          onClose();
          openFind(find);
        }}
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: spacing.md } });
