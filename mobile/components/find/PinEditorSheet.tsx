import { parsePosition } from '@leafmark/domain/grid';
import type { Position } from '@leafmark/domain/location';
import { getViewBounds } from '@leafmark/domain/map';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLocateUser } from '../../hooks/useLocateUser';
import { radii, spacing, surfaces } from '../../styles/tokens';
import { Button } from '../base/Button';
import { Sheet } from '../base/Sheet';
import { Text } from '../base/Text';
import { TextField } from '../base/TextField';
import { FindMap } from '../map/FindMap';
import { MapButtons } from '../map/MapButtons';
import type { FindMapHandle } from '../map/types';
import { Fact } from './Fact';
import { describePosition } from './labels';

const NO_PIN_TEXT = { title: 'No pin yet', detail: 'Zoom in, then tap where the tree stands.' };

interface PinEditorSheetProps {
  initialPosition?: Position;
  /** Called only if the pin was moved. */
  onConfirm: (position: Position) => void;
  onClose: () => void;
}

export function PinEditorSheet({ initialPosition, onConfirm, onClose }: PinEditorSheetProps) {
  const mapRef = useRef<FindMapHandle>(null);
  const [bounds, setBounds] = useState(() => getViewBounds(initialPosition ? [initialPosition] : []));
  const [movedPosition, setMovedPosition] = useState<Position>();
  const [entry, setEntry] = useState<{ text: string; error?: string }>({ text: '' });
  const [locationError, setLocationError] = useState<string>();
  const position = movedPosition ?? initialPosition;

  function movePin(nextPosition: Position): void {
    setMovedPosition(nextPosition);
    setEntry({ text: '' });
    setLocationError(undefined);
  }

  function movePinAndMap(nextPosition: Position): void {
    movePin(nextPosition);
    setBounds(getViewBounds([nextPosition]));
  }

  const { isLocating, locateUser, cancelLocating } = useLocateUser(movePinAndMap, setLocationError);

  function applyTypedPosition(): Position | undefined {
    const parsed = parsePosition(entry.text);
    if (parsed.position) movePinAndMap(parsed.position);
    else setEntry({ ...entry, error: parsed.error });
    return parsed.position;
  }

  function confirmPosition(): void {
    const hasTypedText = entry.text.trim() !== '';
    const confirmed = hasTypedText ? applyTypedPosition() : movedPosition;
    if (confirmed) onConfirm(confirmed);
    if (confirmed || !hasTypedText) onClose();
  }

  return (
    <Sheet title="Place the pin" layout="fullHeightList" onClose={onClose}>
      <View style={styles.map}>
        <FindMap
          ref={mapRef}
          bounds={bounds}
          activePin={position}
          onActivePinMove={(coordinates) => {
            cancelLocating();
            movePin(coordinates);
          }}
        />
        <MapButtons mapRef={mapRef} isLocating={isLocating} onLocate={locateUser} style={styles.mapButtons} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.form}
        contentContainerStyle={styles.formContent}
      >
        <View aria-live="polite">
          <Fact icon="map-marker-outline" {...(position ? describePosition(position) : NO_PIN_TEXT)} />
        </View>
        {locationError !== undefined && (
          <Text role="alert" variant="caption" color="error">
            {locationError}
          </Text>
        )}
        <TextField
          label="Grid reference or coordinates"
          placeholder="TQ 306 783 or 51.4894, -0.1199"
          hint="Or tap the map to move the pin."
          value={entry.text}
          error={entry.error}
          onChangeText={(text) => {
            cancelLocating();
            setEntry({ text });
          }}
          onSubmitEditing={applyTypedPosition}
          autoCapitalize="characters"
          autoCorrect={false}
          enterKeyHint="go"
        />
        <Button
          label="Use this position"
          compact
          disabled={!position && entry.text === ''}
          onPress={confirmPosition}
        />
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: { ...surfaces.outlined, flex: 1, minHeight: 60, borderRadius: radii.lg, overflow: 'hidden' },
  mapButtons: { right: spacing.sm, bottom: spacing.sm },
  form: { flexGrow: 0 },
  formContent: { gap: spacing.ms, padding: 1, paddingBottom: spacing.md },
});
