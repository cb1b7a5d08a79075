import AsyncStorage from '@react-native-async-storage/async-storage';
import type { ZodMiniType } from 'zod/mini';

import { withPdfErrors } from '@/platform/errors';
import { instances } from '@/platform/instances';

/** Part of every key, so that a release never misreads or overwrites another format's values. */
const FORMAT_VERSION = 1;

export interface RecordTable<T> {
  /** Leaves out values that fail the schema. */
  readAll(): Promise<T[]>;
  read(id: string): Promise<T | null>;
  write(records: readonly T[]): Promise<void>;
  remove(ids: readonly string[]): Promise<void>;
  removeAll(): Promise<void>;
  /** Reports what other tabs write. A null record was removed. */
  watch(listener: (id: string, record: T | null) => void): void;
}

/** One stored value for each record: none grows with the library, damage stays in its row, and tabs never collide. */
export function openTable<T>(name: string, schema: ZodMiniType<T>, idOf: (record: T) => string): RecordTable<T> {
  const prefix = `pagefold.v${FORMAT_VERSION}.${name}.`;
  const listKeys = async () => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  // AsyncStorage rejects an empty list.
  const removeKeys = async (keys: string[]) => (keys.length > 0 ? AsyncStorage.multiRemove(keys) : undefined);

  function parse(value: string | null): T | null {
    try {
      return schema.parse(JSON.parse(value ?? ''));
    } catch {
      return null;
    }
  }

  return {
    readAll: () =>
      withPdfErrors(async () => {
        const keys = await listKeys();
        const pairs = keys.length > 0 ? await AsyncStorage.multiGet(keys) : [];
        return pairs.map(([, value]) => parse(value)).filter((record) => record !== null);
      }),
    read: (id) => withPdfErrors(async () => parse(await AsyncStorage.getItem(prefix + id))),
    write: (records) =>
      withPdfErrors(() => AsyncStorage.multiSet(records.map((each) => [prefix + idOf(each), JSON.stringify(each)]))),
    remove: (ids) => withPdfErrors(() => removeKeys(ids.map((id) => prefix + id))),
    removeAll: () => withPdfErrors(async () => removeKeys(await listKeys())),
    watch: (listener) =>
      instances.watchStoredValues((key, value) => {
        if (key.startsWith(prefix)) listener(key.slice(prefix.length), parse(value));
      }),
  };
}
