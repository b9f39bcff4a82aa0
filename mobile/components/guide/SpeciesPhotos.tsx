import type { Species } from '@leafmark/domain/catalogue';
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import type { SpeciesPhoto } from '../../services/encyclopedia/types';
import { colors, radii, spacing } from '../../styles/tokens';
import { ImageViewer } from '../base/ImageViewer';
import { InfoSection } from '../base/InfoSection';
import { Row } from '../base/Row';
import { SpringPressable } from '../base/SpringPressable';
import { Text } from '../base/Text';
import { LinkButton } from './LinkButton';

const formatCredit = ({ credit, license }: SpeciesPhoto) => `${credit} · ${license}`;

/** The photographs are an extra, so the section is simply absent while loading and after a failure. */
export function SpeciesPhotos({ species }: { species: Species }) {
  const { encyclopedia } = useServices();
  const [photos, setPhotos] = useState<SpeciesPhoto[]>([]);
  const [openPhoto, setOpenPhoto] = useState<SpeciesPhoto>();

  useEffect(() => {
    // A photograph is added once it has loaded, so that one that hangs leaves no empty box.
    async function addPhoto(photo: SpeciesPhoto): Promise<void> {
      if (photo.uri.startsWith('file:') || (await Image.prefetch(photo.uri)))
        setPhotos((current) =>
          current.some(({ uri }) => uri === photo.uri) ? current : [...current, photo],
        );
    }
    encyclopedia
      .getPhotos(species)
      .then((found) => Promise.all(found.map(addPhoto)))
      .catch(() => {});
  }, [encyclopedia, species]);

  if (photos.length === 0) return null;
  return (
    <InfoSection title="Photographs" icon="image-multiple-outline">
      <ScrollView horizontal contentContainerStyle={styles.strip}>
        {photos.map((photo) => (
          <SpringPressable
            key={photo.uri}
            aria-label={`Photograph by ${formatCredit(photo)}`}
            onPress={() => setOpenPhoto(photo)}
            style={styles.item}
          >
            <Image
              source={photo.uri}
              accessibilityLabel=""
              onError={() => setPhotos((current) => current.filter((other) => other !== photo))}
              style={styles.photo}
            />
            <Text variant="caption" numberOfLines={2}>
              {formatCredit(photo)}
            </Text>
          </SpringPressable>
        ))}
      </ScrollView>
      <Text variant="caption">From the Encyclopedia of Life</Text>
      {openPhoto && (
        <ImageViewer
          source={openPhoto.uri}
          title={species.commonName}
          onClose={() => setOpenPhoto(undefined)}
        >
          <Text variant="caption">{formatCredit(openPhoto)}</Text>
          <Row>
            <LinkButton label="Licence" url={openPhoto.licenseUrl} />
            <LinkButton label="Source" url={openPhoto.pageUrl} />
          </Row>
        </ImageViewer>
      )}
    </InfoSection>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.ms },
  item: { width: 220, gap: spacing.xs },
  photo: { height: 150, borderRadius: radii.row, backgroundColor: colors.border },
});
