import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import woodland from '../../assets/brand/woodland.webp';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, sizes } from '../../styles/tokens';
import { Header } from './Header';

export interface ScreenProps {
  title: string;
  headerActions?: ReactNode;
  /** `woodland` is the blurred backdrop for glass cards; `map` and `camera` are drawn by the children. */
  background?: 'plain' | 'map' | 'camera' | 'woodland';
  children?: ReactNode;
}

/** Full-bleed content under the floating header. Pad scrolling content with `useScreenLayout`. */
export function Screen({ title, headerActions, background = 'plain', children }: ScreenProps) {
  const isLight = background === 'plain' || background === 'map';
  const isFocused = useIsFocused();
  const { headerTop } = useScreenLayout();
  const { height } = useWindowDimensions();
  const backgroundStyle = isLight ? styles.light : styles.dark;
  return (
    <View role="main" style={[styles.fill, backgroundStyle, !isFocused && styles.hidden]}>
      {isFocused && <StatusBar style={isLight ? 'dark' : 'light'} />}
      {background === 'woodland' && (
        <Image source={woodland} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {(background === 'plain' || background === 'woodland') && (
        <View style={[styles.statusBarCover, backgroundStyle, { height: headerTop + sizes.header / 2 }]}>
          {background === 'woodland' && <Image source={woodland} accessibilityLabel="" style={{ height }} />}
        </View>
      )}
      <Header title={title} actions={headerActions} />
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  statusBarCover: { position: 'absolute', zIndex: 1, width: '100%', overflow: 'hidden' },
  // On web an inactive tab stays under the active one, where it would be restyled, painted and focusable.
  hidden: Platform.OS === 'web' ? ({ contentVisibility: 'hidden' } as ViewStyle) : {},
  light: { backgroundColor: colors.background },
  dark: { backgroundColor: colors.backgroundDark },
});
