import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useMonthlyTrees } from '../../hooks/useMonthlyTrees';
import { radii, sizes, spacing, surfaces } from '../../styles/tokens';
import { Icon } from '../base/Icon';
import { SpringPressable } from '../base/SpringPressable';
import { Text } from '../base/Text';
import { SpeciesImage } from './SpeciesImage';

const THUMBNAIL_COUNT = 2;

export const MonthlyTreesLink = memo(function MonthlyTreesLink() {
  const navigation = useNavigation();
  const { trees } = useMonthlyTrees();
  return (
    <SpringPressable onPress={() => navigation.navigate('MonthlyTrees')} style={styles.link}>
      <Icon name="binoculars" />
      <Text variant="button" color="heading" style={styles.label}>
        Look for this month
      </Text>
      {trees.slice(0, THUMBNAIL_COUNT).map(({ species, part }) => (
        <SpeciesImage key={species.id} speciesId={species.id} part={part} style={styles.thumbnail} />
      ))}
      <Icon name="chevron-right" />
    </SpringPressable>
  );
});

const styles = StyleSheet.create({
  link: {
    ...surfaces.tinted,
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.ms,
    paddingRight: spacing.xs,
    borderRadius: radii.row,
  },
  label: { flex: 1, marginLeft: spacing.xs },
  thumbnail: { width: 44, height: 44, borderRadius: radii.button },
});
