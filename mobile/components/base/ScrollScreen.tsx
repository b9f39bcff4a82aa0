import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { colors, sizes, spacing } from '../../styles/tokens';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends ScreenProps {
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  centered?: boolean;
  maxWidth?: number;
  scrollRef?: Ref<ScrollView>;
}

/** A column of content that scrolls clear of the header, tabs and keyboard. */
export function ScrollScreen({
  children,
  footer,
  centered,
  maxWidth = sizes.readingWidth,
  scrollRef,
  ...screenProps
}: ScrollScreenProps) {
  const { contentPadding } = useScreenLayout(maxWidth);
  const { paddingHorizontal, paddingBottom } = contentPadding;

  return (
    <Screen {...screenProps}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            contentPadding,
            centered && styles.centered,
            Boolean(footer) && styles.aboveFooter,
          ]}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && (
          <View style={[styles.footer, { paddingHorizontal, paddingBottom }]}>{footer}</View>
        )}
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  centered: { justifyContent: 'center' },
  aboveFooter: { paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.ms,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.panel,
  },
});
