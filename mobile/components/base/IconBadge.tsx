import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import sprigs from '../../assets/brand/sprigs.png';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import { colors, radii } from '../../styles/tokens';
import { Icon, type IconName } from './Icon';

const SHORT_WINDOW_SCALE = 2 / 3;

/** The picture that heads an empty state or a card: an icon between two sprigs. */
export function IconBadge({ name }: { name: IconName }) {
  const scale = useIsShortWindow() ? SHORT_WINDOW_SCALE : 1;
  return (
    <View aria-hidden style={[styles.picture, { width: 168 * scale, height: 96 * scale }]}>
      <Image source={sprigs} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      <View style={[styles.disc, { width: 68 * scale, height: 68 * scale }]}>
        <Icon name={name} size={Math.round(34 * scale)} color={colors.onDark} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primaryDark,
  },
});
