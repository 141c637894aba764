import { createMemoryStorage } from '../tests/support/memoryStorage';
import { MAX_ATTEMPT_COUNT, MAX_SAVED_ITEM_COUNT, MAX_UNSAVED_PREDICTION_COUNT, openDatabase } from './openDatabase';

const ANDROID_STORAGE_BYTES = 6_000_000;

const getInstant = (minuteCount) => new Date(Date.UTC(2027, 2, 1, 0, minuteCount)).toISOString();
const createDrillItem = (reactionId, box = 0) => ({ reactionId, box, dueDate: '2027-03-02', streak: 0 });
const createAttempt = (index) => ({
  id: `attempt-${index}`,
  reactionId: 'sn1',
  mode: 'drill',
  orderCorrect: true,
  wrongPositions: [],
  at: getInstant(index),
});
const createChain = (atomCount) => ({
  atoms: Array.from({ length: atomCount }, (_, id) => ({
    id,
    el: 'C',
    x: Number((id * 0.866).toFixed(3)),
    y: (id % 2) * 0.5,
    charge: 0,
    hCount: 2,
  })),
  bonds: Array.from({ length: atomCount - 1 }, (_, a) => ({ a, b: a + 1, order: 1, stereo: 'none' })),
});
const createPrediction = (index, changes) => ({
  id: `prediction-${index}`,
  reactant: createChain(2),
  reagentIds: ['hbr'],
  status: 'matched',
  saved: false,
  createdAt: getInstant(index),
  ...changes,
});
const serialize = (record, schemaVersion = 1) => JSON.stringify({ schemaVersion, record });

async function reopen(database, storage) {
  await database.storage.flush();
  return openDatabase(storage);
}

test('a record survives a relaunch', async () => {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  database.drillItems.put(createDrillItem('sn1'));
  expect((await reopen(database, storage)).drillItems.getAll()).toEqual([createDrillItem('sn1')]);
});

test('a removed record stays removed after a relaunch', async () => {
  const storage = createMemoryStorage({ 'arrowise:drillItem:sn1': serialize(createDrillItem('sn1')) });
  const database = await openDatabase(storage);
  database.drillItems.remove('sn1');
  expect((await reopen(database, storage)).drillItems.getAll()).toEqual([]);
});

describe.each([
  ['text that is not JSON', '<<<'],
  ['a write that was cut short', serialize(createDrillItem('sn2')).slice(0, 30)],
  ['an invalid field', serialize(createDrillItem('sn2', 9))],
  ['a record from a newer version', serialize(createDrillItem('sn2'), 2)],
])('%s', (_name, unreadableText) => {
  const createStorage = () =>
    createMemoryStorage({
      'arrowise:drillItem:sn1': serialize(createDrillItem('sn1')),
      'arrowise:drillItem:sn2': unreadableText,
    });

  test('does not hide the other records', async () => {
    expect((await openDatabase(createStorage())).drillItems.getAll()).toEqual([createDrillItem('sn1')]);
  });

  test('is copied aside before its key is written again', async () => {
    const storage = createStorage();
    const database = await openDatabase(storage);
    database.drillItems.put(createDrillItem('sn2'));
    await database.storage.flush();
    expect(storage.texts.get('arrowise-unreadable:drillItem:sn2')).toBe(unreadableText);
  });
});

test('a key whose read fails does not hide the other records', async () => {
  const storage = createMemoryStorage({
    'arrowise:drillItem:sn1': serialize(createDrillItem('sn1')),
    'arrowise:drillItem:sn2': '',
  });
  const getItem = (key) => (key.endsWith('sn2') ? Promise.reject(new Error('row too big')) : storage.getItem(key));
  expect((await openDatabase({ ...storage, getItem })).drillItems.getAll()).toEqual([createDrillItem('sn1')]);
});

test('an unreadable singleton falls back to its default', async () => {
  const database = await openDatabase(createMemoryStorage({ 'arrowise:exam:current': serialize({ type: 'viva' }) }));
  expect(database.exam.get()).toEqual({ type: 'final' });
});

test('overlapping updates both reach storage', async () => {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  database.settings.update({ onboarded: true });
  database.settings.update({ reminderOn: true });
  expect((await reopen(database, storage)).settings.get()).toMatchObject({ onboarded: true, reminderOn: true });
});

describe('with full storage', () => {
  async function writeToFullStorage() {
    const storage = createMemoryStorage();
    const setItem = jest.fn().mockRejectedValue(new Error('database or disk is full'));
    const database = await openDatabase({ ...storage, setItem });
    database.drillItems.put(createDrillItem('sn1'));
    await database.storage.flush();
    return { database, storage, setItem };
  }

  test('the failure is reported', async () => {
    expect((await writeToFullStorage()).database.storage.status.getState().hasUnsavedChanges).toBe(true);
  });

  test('the record stays in memory', async () => {
    expect((await writeToFullStorage()).database.drillItems.getAll()).toHaveLength(1);
  });

  test('the record is stored once a retry succeeds', async () => {
    const { database, storage, setItem } = await writeToFullStorage();
    setItem.mockImplementation(storage.setItem);
    expect((await reopen(database, storage)).drillItems.getAll()).toHaveLength(1);
  });
});

test('only the latest of 20,000 attempts are kept', async () => {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  for (let index = 0; index < 20_000; index++) database.attempts.put(createAttempt(index));
  const ids = (await reopen(database, storage)).attempts.getAll().map(({ id }) => id);
  expect(new Set(ids)).toEqual(
    new Set(Array.from({ length: MAX_ATTEMPT_COUNT }, (_, index) => `attempt-${19_999 - index}`)),
  );
});

test('the latest attempt of a reaction outlives the bounded history', async () => {
  const database = await openDatabase(createMemoryStorage());
  database.attempts.put({ ...createAttempt(0), reactionId: 'e1' });
  for (let index = 1; index <= 2 * MAX_ATTEMPT_COUNT; index++) database.attempts.put(createAttempt(index));
  expect(database.attempts.find('attempt-0')).toBeDefined();
});

test('a record written after the clock moved backward is kept', async () => {
  const database = await openDatabase(createMemoryStorage());
  for (let index = 0; index < MAX_ATTEMPT_COUNT; index++) database.attempts.put(createAttempt(index));
  database.attempts.put(createAttempt(-1000));
  expect(database.attempts.find('attempt--1000')).toBeDefined();
});

test('a saved prediction outlives the bounded history', async () => {
  const database = await openDatabase(createMemoryStorage());
  database.predictions.put(createPrediction(0, { saved: true }));
  for (let index = 1; index <= 50; index++) database.predictions.put(createPrediction(index));
  expect([database.predictions.find('prediction-0')?.saved, database.predictions.getAll().length]).toEqual([
    true,
    MAX_UNSAVED_PREDICTION_COUNT + 1,
  ]);
});

test('500 saved items of 60 atoms reopen and fit in Android storage', async () => {
  const storage = createMemoryStorage();
  const database = await openDatabase(storage);
  for (let index = 0; index < MAX_SAVED_ITEM_COUNT; index++)
    database.predictions.put(createPrediction(index, { saved: true, reactant: createChain(60) }));
  expect((await reopen(database, storage)).predictions.getAll()).toHaveLength(MAX_SAVED_ITEM_COUNT);
  expect([...storage.texts].flat().join('').length).toBeLessThan(ANDROID_STORAGE_BYTES);
});
