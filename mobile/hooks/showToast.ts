import { UNDO_WINDOW_MS } from '@leafmark/domain/limits';
import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { describeError } from '../store/core/errors';

const VISIBILITY_MS = { success: 3000, error: 6000, action: 6000, undo: UNDO_WINDOW_MS };

export interface ActionToastContent {
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

type ToastContent =
  | ({ type: 'action' } & ActionToastContent)
  | { type: 'success' | 'error'; title: string; message?: string }
  | { type: 'undo'; title: string; onUndo: () => void };

export type StackedToast = ToastContent & { key: number };

/** The library shows one toast at a time, so open undo offers, and messages that arrive meanwhile, share one. */
let stackedToasts: StackedToast[] = [];
let nextKey = 0;
let removeActionToast: (() => void) | undefined;
let lastToastType: ToastShowParams['type'];

function displayToast(params: ToastShowParams): void {
  lastToastType = params.type;
  Toast.show(params);
}

function setStackedToasts(toasts: StackedToast[]): void {
  if (stackedToasts.length === 0) removeActionToast = undefined;
  stackedToasts = toasts;
  if (toasts.length === 0) Toast.hide();
  else
    displayToast({ type: 'stack', position: 'bottom', autoHide: false, swipeable: false, props: { toasts } });
}

/** Returns a function that removes the toast early. */
function addStackedToast(content: ToastContent): () => void {
  const toast = { ...content, key: nextKey++ };
  const timer = setTimeout(removeToast, VISIBILITY_MS[toast.type]);
  function removeToast(): void {
    clearTimeout(timer);
    setStackedToasts(stackedToasts.filter((other) => other !== toast));
  }
  // Messages and older offers are above, so no Undo button moves when they expire.
  setStackedToasts(toast.type === 'undo' ? [...stackedToasts, toast] : [toast, ...stackedToasts]);
  return removeToast;
}

/** Good news goes at the bottom, clear of the photo that heads most screens. */
export function showToast(type: 'success' | 'error', title: string, message?: string): void {
  if (stackedToasts.length > 0) {
    addStackedToast({ type, title, message });
  } else {
    removeActionToast = undefined;
    const position = type === 'success' ? 'bottom' : 'top';
    displayToast({ type, position, text1: title, text2: message, visibilityTime: VISIBILITY_MS[type] });
  }
  AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ''}`);
}

export function hideSuccessToast(): void {
  if (lastToastType === 'success') Toast.hide();
}

export function hideActionToast(): void {
  removeActionToast?.();
  removeActionToast = undefined;
}

/** Appears at the top, clear of the shutter, unless an undo offer is open. */
export function showActionToast(content: ActionToastContent): void {
  const props = {
    ...content,
    onAction() {
      hideActionToast();
      content.onAction();
    },
  };
  if (stackedToasts.length > 0) {
    removeActionToast = addStackedToast({ type: 'action', ...props });
  } else {
    displayToast({ type: 'action', props, visibilityTime: VISIBILITY_MS.action });
    removeActionToast = () => Toast.hide();
  }
  AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.message}`);
}

export function showUndoToast(title: string, onUndo: () => void): void {
  const removeToast = addStackedToast({
    type: 'undo',
    title,
    onUndo() {
      removeToast();
      onUndo();
    },
  });
  AccessibilityInfo.announceForAccessibility(`${title}. Undo is at the bottom of the screen.`);
}

export function showSaveError(error: unknown): void {
  showToast('error', 'That wasn’t saved', describeError(error));
}
