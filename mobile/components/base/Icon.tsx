import { memo } from 'react';
import { StyleSheet, Text } from 'react-native';
import codePoints from '../../assets/fonts/icons.json';
import { colors, fonts } from '../../styles/tokens';

/** After using another Material Design Icons name, run `npm run fonts` to add it. */
export type IconName = keyof typeof codePoints;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control that holds it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = colors.primary }: IconProps) {
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, { fontSize: size, color }]}>
      {String.fromCodePoint(codePoints[name])}
    </Text>
  );
});

const styles = StyleSheet.create({ icon: { fontFamily: fonts.icons, userSelect: 'none' } });
