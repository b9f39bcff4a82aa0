import { useNavigation } from '@react-navigation/native';
import { Button } from '../base/Button';

/** Opens the tree key to identify the Find `findId`. */
export function UseTreeKeyButton({ findId }: { findId: string }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Use the tree key"
      variant="secondary"
      compact
      onPress={() => navigation.navigate('TreeKey', { findId })}
    />
  );
}
