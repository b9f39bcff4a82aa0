import { getSpeciesParts, type Species, type SpeciesPart } from '@leafmark/domain/catalogue';
import { getGuideEntry } from '@leafmark/domain/guide';
import { useDeferredValue, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, radii, sizes, spacing, surfaces } from '../../styles/tokens';
import { IconButton } from '../base/IconButton';
import { ImageViewer } from '../base/ImageViewer';
import { SegmentedTabs } from '../base/SegmentedTabs';
import { Text } from '../base/Text';
import { PART_LABELS } from './labels';
import { PlateCaption } from './PlateCaption';
import { getPlateSource, SpeciesImage } from './SpeciesImage';

const PLATE_CREDIT = 'Computer-drawn illustration by Leafmark';
const SWIPE_THRESHOLD = 10;
/** The header, names, part tabs and footer, which share the viewport with the plate. */
const RESERVED_HEIGHT = 308;
const MIN_PLATE_HEIGHT = 220;

/** Leaves vertical drags to the page. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

export function PlateCarousel({ species, initialPart }: { species: Species; initialPart: SpeciesPart }) {
  const parts = getSpeciesParts(species);
  const carouselRef = useRef<CarouselRef>(null);
  const [part, setPart] = useState(initialPart);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  // The carousel is slow to mount, so a plain image comes first and covers it until it shows the same.
  const canMountCarousel = useDeferredValue(true, false);
  const [hasSlideLoaded, setHasSlideLoaded] = useState(false);
  const width = useScreenLayout().contentWidth - 2 * surfaces.outlined.borderWidth;
  const freeHeight = Math.max(useWindowDimensions().height - RESERVED_HEIGHT, MIN_PLATE_HEIGHT);
  const slideSize = { width, height: Math.min(width, freeHeight, sizes.sheetWidth) };
  const note = getGuideEntry(species.id).partNotes[part];

  const openViewer = () => setIsViewerOpen(true);
  const describePlate = (platePart: SpeciesPart) =>
    `${species.commonName}: ${PART_LABELS[platePart].toLowerCase()}`;
  function selectPart(nextPart: SpeciesPart): void {
    setPart(nextPart);
    carouselRef.current?.scrollTo({ index: parts.indexOf(nextPart), animated: false });
  }

  return (
    <View style={styles.section}>
      <GestureHandlerRootView style={styles.frame}>
        <GestureDetector
          touchAction="pan-y"
          gesture={Gesture.Tap().maxDistance(SWIPE_THRESHOLD).runOnJS(true).onStart(openViewer)}
        >
          <View collapsable={false} style={slideSize}>
            {canMountCarousel && (
              <Carousel
                ref={carouselRef}
                testID="plate-carousel"
                data={[...parts]}
                defaultIndex={parts.indexOf(part)}
                loop={false}
                style={slideSize}
                onConfigurePanGesture={configurePanGesture}
                onSnapToItem={(index) => setPart(parts[index] ?? part)}
                renderItem={({ item }) => (
                  <SpeciesImage
                    speciesId={species.id}
                    part={item}
                    size="full"
                    label={describePlate(item)}
                    style={slideSize}
                    onLoadEnd={() => item === initialPart && setHasSlideLoaded(true)}
                  />
                )}
              />
            )}
            {(!canMountCarousel || (part === initialPart && !hasSlideLoaded)) && (
              <SpeciesImage speciesId={species.id} part={part} size="full" style={styles.placeholder} />
            )}
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
      <SegmentedTabs
        label="Part of the tree"
        options={parts.map((value) => ({ value, label: PART_LABELS[value] }))}
        value={part}
        onChange={selectPart}
      />
      <View style={styles.captionRow}>
        <View aria-live="polite" style={styles.caption}>
          {part === 'petiole' && <Text variant="label">Winter twig, buds and leaf stalk</Text>}
          {note !== undefined && <Text variant="note">{note}</Text>}
          <PlateCaption speciesId={species.id} part={part} />
          <Text variant="caption" color="eyebrow">
            {PLATE_CREDIT}
          </Text>
        </View>
        <IconButton icon="magnify-plus-outline" label="Open full screen" onPress={openViewer} />
      </View>
      {isViewerOpen && (
        <ImageViewer
          source={getPlateSource(species.id, part, 'full')}
          title={describePlate(part)}
          onClose={() => setIsViewerOpen(false)}
        >
          <PlateCaption speciesId={species.id} part={part} />
          <Text variant="caption">{PLATE_CREDIT}. Pinch or double-tap to zoom.</Text>
        </ImageViewer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  frame: {
    ...surfaces.outlined,
    borderRadius: radii.panel,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  placeholder: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  captionRow: { flexDirection: 'row', gap: spacing.sm },
  caption: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.xs },
});
