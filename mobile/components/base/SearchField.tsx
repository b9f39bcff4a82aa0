import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../../styles/tokens';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox } from './TextField';

interface SearchFieldProps {
  label: string;
  /** Defaults to `label`. */
  placeholder?: string;
  value: string;
  onChangeText: (value: string) => void;
}

export function SearchField({ label, placeholder = label, value, onChangeText }: SearchFieldProps) {
  return (
    <View style={styles.field}>
      <InputBox
        role="searchbox"
        aria-label={label}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      <View style={styles.searchIcon}>
        <Icon name="magnify" color={colors.eyebrow} />
      </View>
      {value !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          variant="plain"
          onPress={() => onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: spacing.xs },
});
