import { openDB, type IDBPDatabase } from 'idb';

type Schema<StoreName extends string, Value> = Record<StoreName, { key: string; value: Value }>;

/** Returns a getter that opens the database on first use, and again after the browser has closed it. */
export function createDatabaseGetter<StoreName extends string, Value>(
  databaseName: string,
  storeNames: readonly StoreName[],
): () => Promise<IDBPDatabase<Schema<StoreName, Value>>> {
  let connection: Promise<IDBPDatabase<Schema<StoreName, Value>>> | undefined;
  const resetConnection = () => {
    connection = undefined;
  };
  return () => {
    if (!connection) {
      connection = openDB<Schema<StoreName, Value>>(databaseName, 1, {
        upgrade(database) {
          for (const storeName of storeNames)
            (database as unknown as IDBPDatabase).createObjectStore(storeName);
        },
        terminated: resetConnection,
      });
      connection.catch(resetConnection);
    }
    return connection;
  };
}
