import { Image } from 'expo-image';
import { StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
// The species index and the catalogue are too large for the start-up bundle.
import blossom from '../../assets/species/malus-sylvestris/flower-small.webp';
import leaf from '../../assets/species/quercus-robur/leaf-small.webp';
import berries from '../../assets/species/sorbus-aucuparia/fruit-small.webp';
import { colors, radii, spacing, surfaces } from '../../styles/tokens';

const MAX_PLATE_SIZE = 132;
const SIDE_PLATE_SCALE = 0.84;

function Plate({ source, size, style }: { source: number; size: number; style: ViewStyle }) {
  return (
    <View style={[styles.plate, style, { width: size, height: size }]}>
      <Image source={source} accessibilityLabel="" style={styles.image} />
    </View>
  );
}

/** Three decorative plates from the guide. They shrink so that the buttons below stay on a small screen. */
export function PlateFan() {
  const { width, height } = useWindowDimensions();
  const size = Math.min(MAX_PLATE_SIZE, width * 0.31, height * 0.16);
  return (
    <View aria-hidden style={styles.fan}>
      <Plate source={blossom} size={size * SIDE_PLATE_SCALE} style={styles.left} />
      <Plate source={leaf} size={size} style={styles.middle} />
      <Plate source={berries} size={size * SIDE_PLATE_SCALE} style={styles.right} />
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', marginBottom: spacing.xs },
  plate: { ...surfaces.glassCard, borderRadius: radii.control, backgroundColor: colors.paper },
  image: { flex: 1, borderRadius: radii.control },
  left: { transform: [{ rotate: '-9deg' }] },
  middle: { zIndex: 1, marginHorizontal: -spacing.ms },
  right: { transform: [{ rotate: '9deg' }] },
});
