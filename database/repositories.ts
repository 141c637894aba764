import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { RecordStorage } from './RecordStorage';

/** Changes apply to memory at once, so overlapping updates cannot lose one another, and are then written through. */
export interface Collection<StoredRecord> {
  readonly store: StoreApi<readonly StoredRecord[]>;
  getAll(): readonly StoredRecord[];
  find(id: string): StoredRecord | undefined;
  /** Inserts `record`, or replaces the one with the same id. */
  put(record: StoredRecord): void;
  remove(id: string): void;
  clear(): void;
}

export interface Singleton<StoredRecord> {
  readonly store: StoreApi<StoredRecord>;
  get(): StoredRecord;
  set(record: StoredRecord): void;
  update(changes: Partial<StoredRecord>): void;
}

interface CollectionOptions<StoredRecord> {
  name: string;
  schema: z.ZodType<StoredRecord>;
  getId: (record: StoredRecord) => string;
  /** Bounds a history. It receives every record but the one just written, and returns those to delete. */
  selectExpired?: (records: readonly StoredRecord[]) => readonly StoredRecord[];
}

export function createCollection<StoredRecord>(
  storage: RecordStorage,
  { name, schema, getId, selectExpired }: CollectionOptions<StoredRecord>,
): Collection<StoredRecord> {
  const store = createStore<readonly StoredRecord[]>(() => storage.readRecords(`${name}:`, schema));
  const getOthers = (id: string): StoredRecord[] => store.getState().filter((record) => getId(record) !== id);
  const remove = (id: string): void => {
    store.setState(getOthers(id), true);
    storage.removeRecord(`${name}:${id}`);
  };
  return {
    store,
    remove,
    getAll: store.getState,
    find: (id) => store.getState().find((record) => getId(record) === id),
    put(record) {
      const others = getOthers(getId(record));
      store.setState([...others, record], true);
      selectExpired?.(others).map(getId).forEach(remove);
      storage.writeRecord(`${name}:${getId(record)}`, record);
    },
    clear: () => store.getState().map(getId).forEach(remove),
  };
}

export function createSingleton<StoredRecord>(
  storage: RecordStorage,
  { name, schema, defaultRecord }: { name: string; schema: z.ZodType<StoredRecord>; defaultRecord: StoredRecord },
): Singleton<StoredRecord> {
  const key = `${name}:current`;
  const store = createStore<StoredRecord>(() => storage.readRecords(key, schema)[0] ?? defaultRecord);
  const set = (record: StoredRecord): void => {
    store.setState(record, true);
    storage.writeRecord(key, record);
  };
  return { store, set, get: store.getState, update: (changes) => set({ ...store.getState(), ...changes }) };
}
