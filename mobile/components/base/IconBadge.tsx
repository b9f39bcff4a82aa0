import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import sprigs from '../../assets/brand/sprigs.png';
import { colors, radii } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';

/** The picture that heads an empty state or a card: an icon between two sprigs. */
export function IconBadge({ name }: { name: IconName }) {
  return (
    <View aria-hidden style={styles.picture}>
      <Image source={sprigs} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <View style={styles.disc}>
        <Icon name={name} size={34} color={colors.onDark} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { width: 168, height: 96, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  disc: {
    width: 68,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryDark,
  },
});
