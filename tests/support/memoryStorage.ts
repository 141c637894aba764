import type { KeyValueStorage } from '../../database/RecordStorage';

export function createMemoryStorage(
  initialTexts: Record<string, string> = {},
): KeyValueStorage & { texts: Map<string, string> } {
  const texts = new Map(Object.entries(initialTexts));
  return {
    texts,
    getAllKeys: async () => [...texts.keys()],
    getItem: async (key) => texts.get(key) ?? null,
    setItem: async (key, text) => void texts.set(key, text),
    removeItem: async (key) => void texts.delete(key),
  };
}
