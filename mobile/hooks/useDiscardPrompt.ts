import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** While `isDirty`, holds back any attempt to leave the screen until the user answers. */
export function useDiscardPrompt(isDirty: boolean) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction>();
  usePreventRemove(isDirty, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (!isDirty || Platform.OS !== 'web') return undefined;
    const confirmUnload = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', confirmUnload);
    return () => window.removeEventListener('beforeunload', confirmUnload);
  }, [isDirty]);

  return {
    isOpen: heldAction !== undefined,
    keepEditing: () => setHeldAction(undefined),
    discardEdits: () => {
      setHeldAction(undefined);
      if (heldAction) navigation.dispatch(heldAction);
    },
  };
}
