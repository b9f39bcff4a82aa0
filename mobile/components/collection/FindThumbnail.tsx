import type { Find } from '@leafmark/domain/finds';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useFindPhotoUri } from '../../hooks/useFindPhotoUri';
import { colors, radii } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { SpeciesImage } from '../guide/SpeciesImage';

export function FindThumbnail({ find, size = 80 }: { find: Find; size?: number }) {
  const uri = useFindPhotoUri(find, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri !== undefined && (
        <Image
          testID="find-thumbnail"
          source={uri}
          // A copy in the disk cache would outlive the deletion of the Find.
          cachePolicy="memory"
          accessibilityLabel=""
          draggable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
      {find.photoLocalUri === undefined &&
        (find.speciesId === undefined ? (
          <Icon name="leaf" size={32} />
        ) : (
          <>
            <SpeciesImage speciesId={find.speciesId} style={StyleSheet.absoluteFill} />
            <Text variant="badge" centered allowFontScaling={false} style={styles.caption}>
              Guide
            </Text>
          </>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.tint,
  },
  caption: { position: 'absolute', bottom: 0, width: '100%', backgroundColor: colors.tint },
});
