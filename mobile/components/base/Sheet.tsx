import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../styles/tokens';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { SecondTapBlocker } from './SecondTapBlocker';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** `list` and `fullHeightList` are for content that scrolls itself. */
  layout?: 'scroll' | 'list' | 'fullHeightList';
  children: ReactNode;
}

/** A modal bottom sheet, open while it is mounted. */
export function Sheet({ title, onClose, layout = 'scroll', children }: SheetProps) {
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + spacing.xl }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={() => onClose()} style={StyleSheet.absoluteFill} />
        <View
          style={[
            styles.sheet,
            layout === 'fullHeightList' && styles.fullHeight,
            { paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.heading}>
            <Text role="heading" aria-level={2} variant="subtitle" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          {layout === 'scroll' ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.list]}>{children}</View>
          )}
        </View>
      </KeyboardAvoidingView>
      <SecondTapBlocker />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    width: '100%',
    maxWidth: sizes.sheetWidth,
    flexShrink: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.sheet,
  },
  fullHeight: { flexGrow: 1 },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    paddingBottom: spacing.sm,
  },
  title: { flex: 1 },
  content: { gap: spacing.ms, padding: spacing.md, paddingTop: spacing.xs },
  list: { flexGrow: 1, flexShrink: 1, paddingBottom: 0 },
});
