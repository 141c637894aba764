import { getReaction, REACTIONS } from '../../data/reactions';
import { type Database, openDatabase } from '../../database/openDatabase';
import type { DrillItem } from '../../database/schemas';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { createSeededRandom } from '../../tests/support/seededRandom';
import { planDailySession, planExtraSession, readDrillState, type SessionEntry, summarizeDrill } from './planSession';
import { recordAnswer } from './recordAnswer';
import { resetProgress } from './resetProgress';
import type { DrillResult } from './schedule';

const TODAY = '2027-03-01';

async function createDatabase(items: (Partial<DrillItem> & { reactionId: string })[] = []) {
  const database = await openDatabase(createMemoryStorage());
  items.forEach((item) => database.drillItems.put({ box: 2, dueDate: TODAY, streak: 2, ...item }));
  return database;
}

function planSession(database: Database, today = TODAY) {
  return planDailySession(readDrillState(database, today));
}

function planReactionIds(database: Database, today = TODAY) {
  return planSession(database, today).map(({ reactionId }) => reactionId);
}

function answerSn1(database: Database, kind: SessionEntry['kind'], result: DrillResult) {
  recordAnswer(database, { entry: { reactionId: 'sn1', exampleIndex: 0, kind }, result, today: TODAY });
}

test('due items are ordered by due date and then by lowest box', async () => {
  const database = await createDatabase([
    { reactionId: 'sn1', box: 3 },
    { reactionId: 'sn2', box: 1 },
    { reactionId: 'e1', box: 5, dueDate: '2027-02-27' },
  ]);
  expect(planReactionIds(database).slice(0, 3)).toEqual(['e1', 'sn2', 'sn1']);
});

test('a new student gets the first ten reactions of the course', async () => {
  expect(planReactionIds(await createDatabase())).toEqual(REACTIONS.slice(0, 10).map(({ id }) => id));
});

test('the unseen fill for the MCAT starts with its outline', async () => {
  const database = await createDatabase();
  database.exam.update({ type: 'mcat' });
  expect(planReactionIds(database).map((id) => getReaction(id).isOnMcatOutline)).toEqual(Array(10).fill(true));
});

test('the limit of ten holds across the sessions of one day', async () => {
  const database = await createDatabase();
  planSession(database)
    .slice(0, 4)
    .forEach((entry) => recordAnswer(database, { entry, result: 'correct', today: TODAY }));
  expect(planSession(database)).toHaveLength(6);
});

test('an item with an unknown reaction id is ignored and kept', async () => {
  const database = await createDatabase([{ reactionId: 'retired_reaction' }]);
  expect(planReactionIds(database)).not.toContain('retired_reaction');
  expect(database.drillItems.find('retired_reaction')).toBeDefined();
});

test('an item survives a clock that moves backward and is due again afterward', async () => {
  const database = await createDatabase([{ reactionId: 'sn1' }]);
  planSession(database, '2026-01-01').forEach((entry) =>
    recordAnswer(database, { entry, result: 'correct', today: '2026-01-01' }),
  );
  expect(database.drillItems.find('sn1')).toMatchObject({ box: 2, dueDate: TODAY });
});

test('a miss that has not come back is the last entry of a resumed session', async () => {
  const database = await createDatabase([{ reactionId: 'sn1' }]);
  answerSn1(database, 'scheduled', 'mechanism_wrong');
  expect(planSession(database).slice(-1)).toEqual([{ reactionId: 'sn1', exampleIndex: 1, kind: 'repeat' }]);
});

test('a miss that is stored with the product and again with the mechanism counts once', async () => {
  const database = await createDatabase([{ reactionId: 'sn1' }]);
  answerSn1(database, 'scheduled', 'product_wrong');
  answerSn1(database, 'scheduled', 'both_wrong');
  expect(database.drillDay.get()).toEqual({ date: TODAY, answeredReactionIds: ['sn1'], repeatReactionIds: ['sn1'] });
});

test('two open sessions promote an item once', async () => {
  const database = await createDatabase([{ reactionId: 'sn1' }]);
  answerSn1(database, 'scheduled', 'correct');
  answerSn1(database, 'scheduled', 'correct');
  expect(database.drillItems.find('sn1')?.box).toBe(3);
});

test('the summary counts a miss as due until it has come back', async () => {
  const database = await createDatabase([{ reactionId: 'sn1' }]);
  answerSn1(database, 'scheduled', 'both_wrong');
  expect(summarizeDrill(readDrillState(database, TODAY))).toEqual({
    dueCount: 10,
    missedCount: 1,
    doneCount: 0,
    totalCount: 10,
  });
  answerSn1(database, 'repeat', 'both_wrong');
  expect(summarizeDrill(readDrillState(database, TODAY))).toEqual({
    dueCount: 9,
    missedCount: 0,
    doneCount: 1,
    totalCount: 10,
  });
});

test('extra practice picks five distinct reactions', () => {
  expect(new Set(planExtraSession(createSeededRandom(3)).map(({ reactionId }) => reactionId)).size).toBe(5);
});

test('extra practice promotes nothing', async () => {
  const database = await createDatabase([{ reactionId: 'sn1' }]);
  answerSn1(database, 'extra', 'correct');
  expect(database.drillItems.find('sn1')).toMatchObject({ box: 2, dueDate: TODAY });
});

test('a miss in extra practice enters box 0 without using the daily limit', async () => {
  const database = await createDatabase();
  answerSn1(database, 'extra', 'product_wrong');
  expect(database.drillItems.find('sn1')).toMatchObject({ box: 0, dueDate: '2027-03-02' });
  expect(planSession(database)).toHaveLength(10);
});

test('resetting progress starts the day again', async () => {
  const database = await createDatabase([{ reactionId: 'sn1' }]);
  answerSn1(database, 'scheduled', 'both_wrong');
  resetProgress(database);
  expect(planSession(database)).toEqual(planSession(await createDatabase()));
});
