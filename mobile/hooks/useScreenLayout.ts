import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { breakpoints, sizes, spacing } from '../styles/tokens';

function getGutter(windowWidth: number): number {
  if (windowWidth < breakpoints.regular) return spacing.sm;
  return windowWidth < breakpoints.medium ? spacing.md : spacing.lg;
}

/** Measures that keep content clear of the floating header and tabs, centred within `maxWidth`. */
export function useScreenLayout(maxWidth: number = sizes.readingWidth) {
  const { top, bottom } = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const isTab = use(BottomTabBarHeightContext) !== undefined;

  return useMemo(() => {
    const gutter = getGutter(width);
    const headerTop = top + spacing.sm;
    const tabBarBottom = bottom + spacing.md;
    const paddingHorizontal = Math.max(gutter, (width - maxWidth) / 2);
    return {
      isTab,
      gutter,
      headerTop,
      tabBarBottom,
      contentWidth: width - 2 * paddingHorizontal,
      contentPadding: {
        paddingTop: headerTop + sizes.header + spacing.md,
        paddingBottom: tabBarBottom + (isTab ? sizes.tabBar + spacing.md : 0),
        paddingHorizontal,
      },
    };
  }, [top, bottom, width, isTab, maxWidth]);
}
