import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Goes back, or to the tabs when the screen is the only one in the stack. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.reset({ routes: [{ name: 'Tabs' }] });
  }, [navigation]);
}
