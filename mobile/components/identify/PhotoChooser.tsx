import { getPhotoName, type Find, type PhotoId } from '@leafmark/domain/finds';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFindPhotoUri } from '../../hooks/useFindPhotoUri';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { keepRecognitionPhoto, removeRecognitionPhoto, selectRecognitionPhotos } from '../../store';
import { colors, radii, spacing } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Pressable } from '../base/Pressable';
import { Text } from '../base/Text';

interface PhotoOptionProps {
  find: Find;
  photoId: PhotoId;
  label: string;
  onSelect: () => void;
}

function PhotoOption({ find, photoId, label, onSelect }: PhotoOptionProps) {
  const uri = useFindPhotoUri({ photoLocalUri: getPhotoName(find.id, photoId) }, 'thumbnail');
  const isKept = find.photoId === photoId;
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isKept}
      onPress={onSelect}
      style={({ pressed }) => [styles.option, isKept && styles.kept, pressed && styles.pressed]}
    >
      <Image source={uri} cachePolicy="memory" accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {isKept && (
        <View style={styles.check}>
          <Icon name="check-bold" size={14} color={colors.onDark} />
        </View>
      )}
    </Pressable>
  );
}

/** Renders nothing unless the Find has several photos. */
export function PhotoChooser({ find }: { find: Find }) {
  const dispatch = useAppDispatch();
  const photos = useAppSelector((state) => selectRecognitionPhotos(state, find.id));
  const { runAction } = useExclusiveAction();
  if (photos.length < 2) return null;

  return (
    <View style={styles.chooser}>
      <View style={styles.row}>
        <View role="radiogroup" aria-label="The photo that your find keeps" style={[styles.row, styles.fill]}>
          {photos.map(({ photoId }, index) => (
            <PhotoOption
              key={photoId ?? find.id}
              find={find}
              photoId={photoId}
              label={`Keep photo ${index + 1}`}
              onSelect={() => runAction(() => dispatch(keepRecognitionPhoto(find.id, photoId)))}
            />
          ))}
        </View>
        <IconButton
          icon="trash-can-outline"
          label="Remove the ticked photo"
          onPress={() => runAction(() => dispatch(removeRecognitionPhoto(find.id, find.photoId)))}
        />
      </View>
      <Text variant="caption">Every photo counts towards the match. Your find keeps the ticked one.</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chooser: { gap: spacing.xs, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  option: {
    width: 56,
    height: 56,
    alignItems: 'flex-end',
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.border,
    backgroundColor: colors.tint,
    overflow: 'hidden',
  },
  kept: { borderColor: colors.primary },
  pressed: { opacity: 0.7 },
  check: { padding: 2, borderBottomLeftRadius: radii.sm, backgroundColor: colors.primary },
});
