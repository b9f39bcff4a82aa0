import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { MissingFindScreen } from '../components/find/MissingFindScreen';
import { FindResults } from '../components/identify/FindResults';
import { useGoBack } from '../hooks/useGoBack';
import { useAppSelector } from '../hooks/useStore';
import type { StackScreenProps } from '../navigation/routes';
import { selectFindById } from '../store';

export function ResultsScreen({ route }: StackScreenProps<'Results'>) {
  const { findId, isNewCapture = false } = route.params;
  const goBack = useGoBack();
  const isFocused = useIsFocused();
  const storedFind = useAppSelector((state) => selectFindById(state, findId));
  // A Find that is deleted here, or on its detail above this screen, stays on display while the screen closes.
  const [find, setFind] = useState(storedFind);
  if (storedFind && storedFind !== find) setFind(storedFind);

  const isDeleted = !storedFind && find?.id === findId;
  useEffect(() => {
    if (isDeleted && isFocused) goBack();
  }, [isDeleted, isFocused, goBack]);

  if (find?.id !== findId) return <MissingFindScreen />;
  return <FindResults key={findId} find={find} isNewCapture={isNewCapture} />;
}
