import type { File } from 'expo-file-system';
import { createRef, useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createObservable } from '../createObservable';
import type { StartRuntime } from './protocol';
import RuntimePage, { type RuntimePageHandle } from './RuntimePage';

const pageElement = createObservable<ReactElement | undefined>(undefined);
let pageCount = 0;

/** Hermes has no WebAssembly, so the model runs in a WebView, which `RuntimeView` mounts. */
export const startRuntime: StartRuntime = (onMessage) => {
  const pageRef = createRef<RuntimePageHandle>();
  // Replaces Expo's default of reloading: Android cannot reuse such a WebView, and a crash would repeat forever.
  const reportTermination = () => onMessage({ type: 'failure', reason: 'WebView process was terminated' });
  pageElement.setValue(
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
    stop: () => pageElement.setValue(undefined),
  };
};

export function RuntimeView() {
  return (
    <View aria-hidden style={styles.invisible}>
      {useSyncExternalStore(pageElement.subscribe, pageElement.getValue)}
    </View>
  );
}

const styles = StyleSheet.create({
  // Not `display: 'none'`, which would detach the WebView and let iOS suspend it.
  invisible: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' },
});
