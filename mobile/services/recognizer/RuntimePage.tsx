'use dom';

import { useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, type RefObject } from 'react';
import { PHONE_RUNTIME_PATH } from '../../workers/paths';
import type { MessageListener } from './protocol';

/** Defined by the script at `PHONE_RUNTIME_PATH`, which Metro cannot bundle. */
declare const phoneRuntime: typeof import('../../workers/recognizer/phoneRuntime');

export interface RuntimePageHandle extends DOMImperativeFactory {
  identifyPhoto: (base64: unknown) => void;
}

interface Props {
  ref: RefObject<RuntimePageHandle | null>;
  onMessage: MessageListener;
  dom: DOMProps;
}

export default function RuntimePage({ ref, onMessage }: Props) {
  // The bridge creates a new `onMessage` whenever it resends the props.
  const sendMessage = useEffectEvent(onMessage);

  useDOMImperativeHandle(
    ref,
    () => ({ identifyPhoto: (base64) => phoneRuntime.identifyPhoto(base64 as string) }),
    [],
  );

  useEffect(() => {
    const script = document.createElement('script');
    script.src = `${process.env.EXPO_BASE_URL}${PHONE_RUNTIME_PATH}`;
    script.onload = () => phoneRuntime.startModel((message) => sendMessage(message));
    script.onerror = () => sendMessage({ type: 'failure', reason: `${script.src} did not load` });
    window.addEventListener('error', ({ message }) => sendMessage({ type: 'failure', reason: message }));
    document.head.append(script);
  }, []);

  return null;
}
