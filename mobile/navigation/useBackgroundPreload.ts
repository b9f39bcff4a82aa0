import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { startBackgroundBatches } from '../hooks/useBackgroundBatches';
import { useCore } from '../hooks/useCore';
import { DEFERRED_TABS } from './routes';

/** Evaluates each screen, mounts the other tabs and runs the core's preload steps, one at a time. */
export function useBackgroundPreload(navigation: BottomTabBarProps['navigation']): void {
  const core = useCore();
  useEffect(() => {
    if (!core) return undefined;
    const screenNames = Object.keys(core.screens) as (keyof typeof core.screens)[];
    const steps = [
      ...screenNames.map((name) => () => core.screens[name]),
      ...DEFERRED_TABS.map((name) => () => navigation.preload(name)),
      ...core.listPreloadSteps(),
    ];
    return startBackgroundBatches(() => {
      steps.shift()?.();
      return steps.length === 0;
    });
  }, [core, navigation]);
}
