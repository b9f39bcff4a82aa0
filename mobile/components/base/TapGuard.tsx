import { useEffect, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

const GUARD_DURATION_MS = 500;

/** Ignores taps just after it mounts, which were aimed at whatever it replaced. */
export function TapGuard({ isEnabled = true, style, ...viewProps }: ViewProps & { isEnabled?: boolean }) {
  const [isBlocking, setIsBlocking] = useState(isEnabled);
  useEffect(() => {
    if (!isBlocking) return undefined;
    const timer = setTimeout(() => setIsBlocking(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isBlocking]);
  return <View {...viewProps} style={[style, isBlocking && styles.blocking]} />;
}

const styles = StyleSheet.create({ blocking: { pointerEvents: 'none' } });
