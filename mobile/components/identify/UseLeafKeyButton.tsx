import { useNavigation } from '@react-navigation/native';
import { Button } from '../base/Button';

/** Opens the leaf key to identify the Find `findId`. */
export function UseLeafKeyButton({ findId }: { findId: string }) {
  const navigation = useNavigation();
  return (
    <Button
      label="Use the leaf key"
      variant="secondary"
      compact
      onPress={() => navigation.navigate('LeafKey', { findId })}
    />
  );
}
