/** Reads each item while the one before it is being consumed. Calls to `read` never overlap each other. */
export async function forEachWithReadAhead<Item, Value>(
  items: readonly Item[],
  read: (item: Item) => Promise<Value>,
  consume: (value: Value, item: Item, index: number) => Promise<void>,
): Promise<void> {
  let pendingRead: Promise<Value> | undefined;
  for (const [index, item] of items.entries()) {
    const value = await (pendingRead ?? read(item));
    pendingRead = index + 1 < items.length ? read(items[index + 1]!) : undefined;
    // It is awaited only in the next iteration, which `consume` may prevent.
    pendingRead?.catch(() => {});
    await consume(value, item, index);
  }
}
