import { screen } from '@testing-library/react-native';
import { createElement, useImperativeHandle } from 'react';

export const injectJavaScript = jest.fn();

/** Expo's own bridge runs over this stand-in for the native view. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ injectJavaScript }));
  return createElement('WebView', { ...props, testID: 'web-view' });
}

export const queryWebView = () => screen.queryByTestId('web-view', { includeHiddenElements: true });

export const postFromPage = (type, data) =>
  queryWebView().props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } });
