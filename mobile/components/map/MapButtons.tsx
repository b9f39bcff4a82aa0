import type { ReactNode, RefObject } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { spacing } from '../../styles/tokens';
import { IconButton } from '../base/IconButton';
import type { FindMapHandle } from './types';

interface MapButtonsProps {
  mapRef: RefObject<FindMapHandle | null>;
  isLocating: boolean;
  onLocate: () => void;
  /** Must give the position. */
  style: StyleProp<ViewStyle>;
  /** Further buttons, above the others. */
  children?: ReactNode;
}

export function MapButtons({ mapRef, isLocating, onLocate, style, children }: MapButtonsProps) {
  return (
    <View style={[styles.column, style]}>
      {children}
      <IconButton
        icon="plus"
        label="Zoom in"
        isRepeatable
        variant="glass"
        onPress={() => mapRef.current?.changeZoom(1)}
      />
      <IconButton
        icon="minus"
        label="Zoom out"
        isRepeatable
        variant="glass"
        onPress={() => mapRef.current?.changeZoom(-1)}
      />
      <IconButton
        icon={isLocating ? 'timer-sand' : 'crosshairs-gps'}
        label="My location"
        variant="glass"
        disabled={isLocating}
        onPress={onLocate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { position: 'absolute', gap: spacing.sm, pointerEvents: 'box-none' },
});
