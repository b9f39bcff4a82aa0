import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../components/base/Icon';
import { SpringPressable } from '../components/base/SpringPressable';
import { Text } from '../components/base/Text';
import { useScreenLayout } from '../hooks/useScreenLayout';
import { colors, radii, sizes, surfaces } from '../styles/tokens';
import type { TabParamList } from './routes';
import { useBackgroundPreload } from './useBackgroundPreload';

const TAB_ICONS: Record<keyof TabParamList, { active: IconName; inactive: IconName }> = {
  Identify: { active: 'camera', inactive: 'camera-outline' },
  Guide: { active: 'book-open-page-variant', inactive: 'book-open-page-variant-outline' },
  Collection: { active: 'leaf-circle', inactive: 'leaf-circle-outline' },
  Map: { active: 'map-marker-radius', inactive: 'map-marker-radius-outline' },
  Games: { active: 'puzzle', inactive: 'puzzle-outline' },
};

export function TabBar({ state, navigation }: BottomTabBarProps) {
  useBackgroundPreload(navigation);
  const { gutter, tabBarBottom } = useScreenLayout();
  return (
    <View role="navigation" style={[styles.anchor, { bottom: tabBarBottom, left: gutter, right: gutter }]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map(({ key, name }, index) => {
          const isActive = index === state.index;
          const icons = TAB_ICONS[name as keyof TabParamList];
          const selectTab = () => {
            const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            if (!isActive && !event.defaultPrevented) navigation.navigate(name);
          };
          return (
            <SpringPressable
              key={key}
              role="tab"
              aria-label={name}
              aria-selected={isActive}
              onPress={selectTab}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={isActive ? icons.active : icons.inactive} color={colors.onDark} />
              <Text variant="badge" color="onDark" numberOfLines={1} maxFontSizeMultiplier={1.1}>
                {name}
              </Text>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    ...surfaces.glassDark,
    width: '100%',
    maxWidth: sizes.sheetWidth,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.pill,
  },
  tab: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  activeTab: { backgroundColor: colors.glassDarkActive, borderColor: colors.glassDarkBorder },
});
