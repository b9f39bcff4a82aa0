import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { radii, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { IconButton } from '../base/IconButton';

/** A header action. With large text it shows only its icon, to leave room for the title. */
export function TreeKeyButton({ iconOnly = false }: { iconOnly?: boolean }) {
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const openTreeKey = () => navigation.navigate('TreeKey');

  if (iconOnly || fontScale > 1.2)
    return <IconButton icon="key-outline" label="Tree key" onPress={openTreeKey} />;
  return <Button label="Tree key" variant="plain" compact onPress={openTreeKey} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { ...surfaces.tinted, borderRadius: radii.control } });
