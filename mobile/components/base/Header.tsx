import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import logo from '../../assets/brand/logo.png';
import { useGoBack } from '../../hooks/useGoBack';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { radii, sizes, spacing, surfaces } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  actions?: ReactNode;
}

/** On a tab it holds the logo and Settings; on any other screen, Back. */
export const Header = memo(function Header({ title, actions }: HeaderProps) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { isTab, headerTop, gutter } = useScreenLayout();

  return (
    <View style={[styles.anchor, { top: headerTop, left: gutter, right: gutter }]}>
      <View style={styles.bar}>
        {isTab ? (
          <Image source={logo} accessibilityLabel="" style={styles.logo} />
        ) : (
          <IconButton icon="arrow-left" label="Back" onPress={goBack} />
        )}
        <Text
          role="heading"
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </Text>
        {actions}
        {isTab && (
          <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  anchor: { position: 'absolute', zIndex: 2, alignItems: 'center', pointerEvents: 'box-none' },
  bar: {
    ...surfaces.glassBar,
    width: '100%',
    maxWidth: sizes.contentWidth,
    height: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 5,
    borderRadius: radii.card,
  },
  logo: { width: 28, height: 28, marginLeft: spacing.sm },
  title: { flex: 1, fontSize: 18, lineHeight: 26 },
});
