import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

const SCHEMA_VERSION = 1;
const KEY_PREFIX = 'arrowise:';
const UNREADABLE_KEY_PREFIX = 'arrowise-unreadable:';

/** The part of AsyncStorage that the database uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

function parseRecord<StoredRecord>(text: string, schema: z.ZodType<StoredRecord>): StoredRecord | undefined {
  try {
    const envelope = JSON.parse(text);
    return envelope?.schemaVersion === SCHEMA_VERSION ? schema.safeParse(envelope.record).data : undefined;
  } catch {
    return undefined;
  }
}

/**
 * Stores one versioned record per key. Writes run one at a time, in order. A write that fails stays pending, is
 * reported through `status`, and is retried with the next write or `flush`.
 */
export class RecordStorage {
  readonly status = createStore(() => ({ hasUnsavedChanges: false }));
  private readonly storage: KeyValueStorage;
  /** The text of each key at launch; undefined where the read failed. */
  private readonly loadedTexts: ReadonlyMap<string, string | undefined>;
  private readonly unreadableKeys = new Set<string>();
  /** An undefined value is a pending removal. */
  private readonly pendingTexts = new Map<string, string | undefined>();
  private lastFlush = Promise.resolve();

  private constructor(storage: KeyValueStorage, loadedTexts: ReadonlyMap<string, string | undefined>) {
    this.storage = storage;
    this.loadedTexts = loadedTexts;
  }

  static async open(storage: KeyValueStorage): Promise<RecordStorage> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
    // One read per key, because a batched read fails as a whole when a single value is unreadable.
    const reads = await Promise.allSettled(keys.map((key) => storage.getItem(key)));
    const entries = reads.map(
      (read, index) =>
        [keys[index].slice(KEY_PREFIX.length), (read.status === 'fulfilled' && read.value) || undefined] as const,
    );
    return new RecordStorage(storage, new Map(entries));
  }

  /** Returns the records that were readable at launch under the keys that start with `keyPrefix`. */
  readRecords<StoredRecord>(keyPrefix: string, schema: z.ZodType<StoredRecord>): StoredRecord[] {
    const records: StoredRecord[] = [];
    this.loadedTexts.forEach((text, key) => {
      if (!key.startsWith(keyPrefix)) return;
      const record = text === undefined ? undefined : parseRecord(text, schema);
      if (record === undefined) this.unreadableKeys.add(key);
      else records.push(record);
    });
    return records;
  }

  writeRecord(key: string, record: unknown): void {
    this.pendingTexts.set(key, JSON.stringify({ schemaVersion: SCHEMA_VERSION, record }));
    void this.flush();
  }

  removeRecord(key: string): void {
    this.pendingTexts.set(key, undefined);
    void this.flush();
  }

  /** Resolves once every pending write has been attempted. It never rejects; a failure shows in `status`. */
  flush(): Promise<void> {
    this.lastFlush = this.lastFlush.then(async () => {
      let hasFailed = false;
      for (const [key, text] of Array.from(this.pendingTexts)) {
        try {
          await this.persistText(key, text);
          if (this.pendingTexts.get(key) === text) this.pendingTexts.delete(key);
        } catch {
          hasFailed = true;
        }
      }
      if (hasFailed !== this.status.getState().hasUnsavedChanges)
        this.status.setState({ hasUnsavedChanges: hasFailed });
    });
    return this.lastFlush;
  }

  /** A record that is corrupt or from a newer version is copied aside before its key is reused. */
  private async persistText(key: string, text: string | undefined): Promise<void> {
    const unreadableText = this.unreadableKeys.has(key) ? this.loadedTexts.get(key) : undefined;
    if (unreadableText !== undefined) await this.storage.setItem(UNREADABLE_KEY_PREFIX + key, unreadableText);
    this.unreadableKeys.delete(key);
    await (text === undefined
      ? this.storage.removeItem(KEY_PREFIX + key)
      : this.storage.setItem(KEY_PREFIX + key, text));
  }
}
