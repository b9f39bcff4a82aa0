import { useEffect, useState } from 'react';
import { Button } from '../base/Button';

/** A new code cancels the one still on its way, and the server allows few an hour. */
const COOLDOWN_SECONDS = 30;

/** Disabled for the cooldown after it mounts. */
export function ResendButton({ loading, onPress }: { loading: boolean; onPress: () => void }) {
  const [remainingSeconds, setRemainingSeconds] = useState(COOLDOWN_SECONDS);

  useEffect(() => {
    // Timers stop while the user is in their mail app, so this reads the clock instead of counting ticks.
    const endTimeMs = Date.now() + COOLDOWN_SECONDS * 1000;
    const timer = setInterval(
      () => setRemainingSeconds(Math.max(0, Math.round((endTimeMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <Button
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}\u00a0s` : 'Send a new code'}
      variant="secondary"
      compact
      disabled={remainingSeconds > 0}
      loading={loading}
      onPress={onPress}
    />
  );
}
