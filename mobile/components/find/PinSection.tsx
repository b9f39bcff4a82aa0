import type { Find, FindEdit } from '@leafmark/domain/finds';
import { toReportedPosition } from '@leafmark/domain/location';
import { containsPoint, getStreetBounds, getViewBounds } from '@leafmark/domain/map';
import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTileset } from '../../hooks/useTileset';
import { radii, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { InfoSection } from '../base/InfoSection';
import { Row } from '../base/Row';
import { Text } from '../base/Text';
import { FindMap } from '../map/FindMap';
import { PinEditorSheet } from './PinEditorSheet';

interface PinSectionProps {
  find: Find;
  onEdit: (edit: FindEdit) => void;
}

export const PinSection = memo(function PinSection({
  find: { lat, lng, accuracyM, positionSource },
  onEdit,
}: PinSectionProps) {
  const [isEditorOpen, setIsEditorOpen] = useState(false);
  const tileset = useTileset();
  const pin = useMemo(() => {
    if (lat === undefined || lng === undefined) return undefined;
    const position = { lat, lng, accuracyM, positionSource };
    // The outline alone shows nothing at street scale.
    const hasStreets = tileset && containsPoint(tileset.bounds, position);
    return {
      position,
      bounds: hasStreets ? getStreetBounds(toReportedPosition(position)) : getViewBounds([position]),
    };
  }, [lat, lng, accuracyM, positionSource, tileset]);

  return (
    <InfoSection title="Location" icon="map-outline">
      {pin ? (
        <View aria-hidden style={styles.preview}>
          <FindMap isStatic bounds={pin.bounds} activePin={pin.position} />
        </View>
      ) : (
        <Text variant="note">No location yet. Add a pin to see this find on your map.</Text>
      )}
      <Row>
        <Button
          label={pin ? 'Move pin' : 'Add a pin'}
          variant="secondary"
          compact
          onPress={() => setIsEditorOpen(true)}
          style={styles.action}
        />
        {pin && (
          <Button
            label="Remove pin"
            variant="secondary"
            compact
            onPress={() => onEdit({ position: null })}
            style={styles.action}
          />
        )}
      </Row>
      {isEditorOpen && (
        <PinEditorSheet
          initialPosition={pin?.position}
          onConfirm={(position) => {
            onEdit({ position });
            setIsEditorOpen(false);
          }}
          onClose={() => setIsEditorOpen(false)}
        />
      )}
    </InfoSection>
  );
});

const styles = StyleSheet.create({
  preview: {
    ...surfaces.outlined,
    height: 150,
    borderRadius: radii.row,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  action: { flexGrow: 1 },
});
