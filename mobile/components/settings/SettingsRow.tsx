import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radii, sizes } from '../../styles/tokens';
import { Icon, type IconName } from '../base/Icon';
import { ListRow } from '../base/ListRow';
import { Text } from '../base/Text';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  description: string;
  trailingIcon?: IconName;
  loading?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  icon,
  title,
  description,
  trailingIcon,
  loading = false,
  onPress,
}: SettingsRowProps) {
  return (
    <ListRow
      title={title}
      aria-label={`${title}. ${description}`}
      aria-busy={loading}
      onPress={() => onPress()}
      leading={
        <View style={styles.tile}>
          {loading ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Icon name={icon} />}
        </View>
      }
      trailing={trailingIcon && <Icon name={trailingIcon} color={colors.eyebrow} />}
    >
      <Text variant="caption">{description}</Text>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    backgroundColor: colors.tint,
  },
});
