import { compareNewestFirst, filterFindsBySpecies, type LocatedFind } from '@leafmark/domain/finds';
import type { Position } from '@leafmark/domain/location';
import { areCoincident, getViewBounds } from '@leafmark/domain/map';
import { listTreePins } from '@leafmark/domain/trees';
import { useCallback, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../components/base/IconButton';
import { Screen } from '../components/base/Screen';
import { SpeciesFilter } from '../components/collection/SpeciesFilter';
import { EmptyMapCard } from '../components/map/EmptyMapCard';
import { FindMap } from '../components/map/FindMap';
import { MapButtons } from '../components/map/MapButtons';
import { PinSheet } from '../components/map/PinSheet';
import type { FindMapHandle } from '../components/map/types';
import { showToast } from '../hooks/showToast';
import { useFindsWhileFocused } from '../hooks/useFindsWhileFocused';
import { useLocateUser } from '../hooks/useLocateUser';
import { useMapBounds } from '../hooks/useMapBounds';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { sizes } from '../styles/tokens';

export function MapScreen() {
  const { paddingTop, paddingBottom, paddingHorizontal } = useScreenLayout(sizes.contentWidth).contentPadding;
  const mapRef = useRef<FindMapHandle>(null);
  const allFinds = useFindsWhileFocused();
  const locatedFinds = useMemo(() => listTreePins(allFinds), [allFinds]);
  const [speciesId, setSpeciesId] = useState<string>();
  const finds = useMemo(() => filterFindsBySpecies(locatedFinds, speciesId), [locatedFinds, speciesId]);
  // The filter ends with the last pin of its species.
  if (speciesId !== undefined && finds.length === 0) setSpeciesId(undefined);

  const { bounds, setBounds } = useMapBounds(finds, speciesId);
  const [selectedFinds, setSelectedFinds] = useState<LocatedFind[]>([]);
  const [userPosition, setUserPosition] = useState<Position>();
  const { isLocating, locateUser } = useLocateUser(
    (position) => {
      setUserPosition(position);
      setBounds(getViewBounds([position]));
    },
    (message) => showToast('error', 'Couldn’t get your position', message),
  );
  const handleFindsPress = useCallback(
    (pressedFinds: LocatedFind[]) => {
      if (areCoincident(pressedFinds)) setSelectedFinds(pressedFinds.sort(compareNewestFirst));
      else setBounds(getViewBounds(pressedFinds));
    },
    [setBounds],
  );

  return (
    <Screen title="Map" background="map">
      {bounds && (
        <FindMap
          ref={mapRef}
          bounds={bounds}
          insets={{ top: paddingTop + sizes.touchTarget, bottom: paddingBottom }}
          finds={finds}
          onFindsPress={handleFindsPress}
          activePin={selectedFinds.length === 1 ? selectedFinds[0] : undefined}
          userPosition={userPosition}
        />
      )}
      <View style={[styles.toolbar, { top: paddingTop, paddingHorizontal }]}>
        {locatedFinds.length === 0 ? (
          <EmptyMapCard hasFinds={allFinds.length > 0} />
        ) : (
          <SpeciesFilter finds={locatedFinds} speciesId={speciesId} onChange={setSpeciesId} />
        )}
      </View>
      <MapButtons
        mapRef={mapRef}
        isLocating={isLocating}
        onLocate={locateUser}
        style={{ right: paddingHorizontal, bottom: paddingBottom }}
      >
        {finds.length > 0 && (
          <IconButton
            icon="arrow-expand-all"
            label="Show all pins"
            variant="glass"
            onPress={() => setBounds(getViewBounds(finds))}
          />
        )}
      </MapButtons>
      <PinSheet finds={selectedFinds} onClose={() => setSelectedFinds([])} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { position: 'absolute', width: '100%', alignItems: 'flex-start', pointerEvents: 'box-none' },
});
