import { parsePosition } from '@leafmark/domain/grid';
import { toReportedPosition, type Position, type SourcedPosition } from '@leafmark/domain/location';
import { getStreetBounds, UK_BOUNDS } from '@leafmark/domain/map';
import { useRef, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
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
/** Wide enough to show a town or the coast beside a doubtful position. */
const WARNING_VIEW_RADIUS_M = 60_000;

interface PinEditorSheetProps {
  initialPosition?: SourcedPosition;
  /** Called in place of `onClose` if the pin was moved. */
  onConfirm: (position: Position) => void;
  onClose: () => void;
}

export function PinEditorSheet({ initialPosition, onConfirm, onClose }: PinEditorSheetProps) {
  const mapRef = useRef<FindMapHandle>(null);
  const [bounds, setBounds] = useState(() =>
    initialPosition ? getStreetBounds(toReportedPosition(initialPosition)) : UK_BOUNDS,
  );
  const [movedPosition, setMovedPosition] = useState<Position>();
  const [positionBeforeTap, setPositionBeforeTap] = useState<Position>();
  const [entry, setEntry] = useState<{ text: string; error?: string }>({ text: '' });
  const [alertText, setAlertText] = useState<string>();
  const position = movedPosition ?? initialPosition;

  function movePin(nextPosition: Position): void {
    setMovedPosition(nextPosition);
    setEntry({ text: '' });
    setAlertText(undefined);
  }

  function movePinAndMap(nextPosition: Position): void {
    movePin(nextPosition);
    setBounds(getStreetBounds(nextPosition));
  }

  const { isLocating, locateUser, cancelLocating } = useLocateUser(movePinAndMap, setAlertText);

  /** Returns the position if it can be used without the user checking it. */
  function applyTypedPosition(): Position | undefined {
    const { position: typedPosition, warning, error } = parsePosition(entry.text);
    if (!typedPosition) {
      setEntry({ ...entry, error });
      return undefined;
    }
    movePinAndMap(typedPosition);
    if (warning === undefined) return typedPosition;
    Keyboard.dismiss();
    setAlertText(warning);
    setBounds(getStreetBounds({ ...typedPosition, accuracyM: WARNING_VIEW_RADIUS_M }));
    return undefined;
  }

  function confirmPosition(): void {
    const hasTypedText = entry.text.trim() !== '';
    const confirmed = hasTypedText ? applyTypedPosition() : movedPosition;
    if (confirmed) onConfirm(confirmed);
    else if (!hasTypedText) onClose();
  }

  return (
    <Sheet title="Place the pin" layout="fullHeightList" onClose={onClose}>
      <View style={styles.map}>
        <FindMap
          ref={mapRef}
          bounds={bounds}
          activePin={position}
          onActivePinMove={(tappedPosition) => {
            cancelLocating();
            setPositionBeforeTap(movedPosition);
            movePin(tappedPosition);
          }}
          onActivePinMoveCancel={() => setMovedPosition(positionBeforeTap)}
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
        {alertText !== undefined && (
          <Text role="alert" variant="caption" color="error">
            {alertText}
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
