/** A value outside the Redux store, in the shape that `useSyncExternalStore` takes. */
export function createObservable<Value>(initialValue: Value) {
  const listeners = new Set<() => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue: (nextValue: Value): void => {
      if (nextValue === value) return;
      value = nextValue;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener: () => void): (() => void) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
