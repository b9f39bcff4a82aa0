import type { File } from 'expo-file-system';
import { createRef, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StartRuntime } from './protocol';
import RuntimePage, { type RuntimePageHandle } from './RuntimePage';

let pageElement: ReactElement | undefined;
let pageCount = 0;
const listeners = new Set<() => void>();

function setPageElement(element: ReactElement | undefined): void {
  pageElement = element;
  listeners.forEach((listener) => listener());
}

function subscribeToPage(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Hermes has no WebAssembly, so the model runs in a WebView, which `RuntimeView` mounts. */
export const startRuntime: StartRuntime = (onMessage) => {
  const pageRef = createRef<RuntimePageHandle>();
  // Replaces Expo's default of reloading: Android cannot reuse such a WebView, and a crash would repeat forever.
  const reportTermination = () => onMessage({ type: 'failure', reason: 'WebView process was terminated' });
  setPageElement(
    <RuntimePage
      key={++pageCount}
      ref={pageRef}
      onMessage={onMessage}
      dom={{ onContentProcessDidTerminate: reportTermination, onRenderProcessGone: reportTermination }}
    />,
  );
  return {
    sendPhoto(photo) {
      (photo as File).base64().then(
        (base64) => pageRef.current?.identifyPhoto(base64),
        (error: unknown) => onMessage({ type: 'photoError', reason: String(error) }),
      );
    },
    stop: () => setPageElement(undefined),
  };
};

export function RuntimeView() {
  return (
    <View aria-hidden style={styles.invisible}>
      {useSyncExternalStore(subscribeToPage, () => pageElement)}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`, which would detach the WebView and let iOS suspend it.
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
