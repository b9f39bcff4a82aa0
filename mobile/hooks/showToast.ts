import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from '../store';

const VISIBILITY_MS = { success: 3000, error: 6000 };

export function showToast(type: 'success' | 'error', title: string, message?: string): void {
  Toast.show({ type, text1: title, text2: message, visibilityTime: VISIBILITY_MS[type] });
  AccessibilityInfo.announceForAccessibility(`${title}. ${message ?? ''}`);
}

export function showSaveError(error: unknown): void {
  showToast('error', 'That wasn’t saved', describeError(error));
}
