import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { sizes, spacing, type Tone } from '../../styles/tokens';
import { Notice } from '../base/Notice';

function createMessageRenderer(tone: Tone): ToastConfig[string] {
  return function renderMessage({ isVisible, text1 = '', text2 }) {
    // The library only moves a hidden toast off screen, where a screen reader would still find it.
    return (
      isVisible && (
        <View role="alert" style={styles.toast}>
          <Notice tone={tone} title={text1} message={text2} />
        </View>
      )
    );
  };
}

const config: ToastConfig = {
  success: createMessageRenderer('success'),
  error: createMessageRenderer('error'),
};

export function ToastHost() {
  const { contentPadding } = useScreenLayout();
  return <Toast config={config} topOffset={contentPadding.paddingTop - spacing.sm} />;
}

const styles = StyleSheet.create({
  toast: { width: '100%', maxWidth: sizes.sheetWidth, paddingHorizontal: spacing.md },
});
