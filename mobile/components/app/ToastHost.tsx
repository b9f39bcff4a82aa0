import { StyleSheet, View } from 'react-native';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import type { ActionToastContent, StackedToast } from '../../hooks/showToast';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import { radii, sizes, spacing, surfaces, type Tone } from '../../styles/tokens';
import { Notice } from '../base/Notice';
import { ActionToast } from './ActionToast';
import { UndoToast } from './UndoToast';

function MessageToast(props: { tone: Tone; title: string; message?: string }) {
  return (
    <View style={styles.message}>
      <Notice {...props} />
    </View>
  );
}

function createMessageRenderer(tone: Tone): ToastConfig[string] {
  return function renderMessage({ isVisible, text1 = '', text2 }) {
    // The library only moves a hidden toast off screen, where a screen reader would still find it.
    return (
      isVisible && (
        <View role="alert" style={styles.toast}>
          <MessageToast tone={tone} title={text1} message={text2} />
        </View>
      )
    );
  };
}

function renderAction({ isVisible, props }: ToastConfigParams<ActionToastContent>) {
  return (
    isVisible && (
      <View role="alert" style={styles.toast}>
        <ActionToast {...props} />
      </View>
    )
  );
}

function renderStackedContent({ key: _key, ...toast }: StackedToast) {
  if (toast.type === 'undo') return <UndoToast {...toast} />;
  if (toast.type === 'action') return <ActionToast {...toast} />;
  return <MessageToast tone={toast.type} title={toast.title} message={toast.message} />;
}

function renderStack({ isVisible, props }: ToastConfigParams<{ toasts: StackedToast[] }>) {
  return (
    isVisible &&
    props.toasts.map((toast) => (
      <View key={toast.key} role="alert" style={[styles.toast, styles.stacked]}>
        {renderStackedContent(toast)}
      </View>
    ))
  );
}

const config: ToastConfig = {
  stack: renderStack,
  action: renderAction,
  success: createMessageRenderer('success'),
  error: createMessageRenderer('error'),
};

/** The default slide crosses the footer, tab bar or header, and takes any press that is made there meanwhile. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

export function ToastHost() {
  const { contentPadding, tabBarBottom } = useScreenLayout();
  return (
    <Toast
      config={config}
      animationConfig={NO_ANIMATION}
      topOffset={contentPadding.paddingTop - spacing.sm}
      bottomOffset={tabBarBottom + sizes.tabBar}
    />
  );
}

const styles = StyleSheet.create({
  message: { ...surfaces.raised, borderRadius: radii.control },
  stacked: { marginBottom: spacing.sm },
  toast: { width: '100%', maxWidth: sizes.sheetWidth, paddingHorizontal: spacing.md },
});
