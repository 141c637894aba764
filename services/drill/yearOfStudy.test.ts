import { REACTIONS } from '../../data/reactions';
import { type Database, openDatabase } from '../../database/openDatabase';
import type { DrillItem } from '../../database/schemas';
import { createMemoryStorage } from '../../tests/support/memoryStorage';
import { createSeededRandom } from '../../tests/support/seededRandom';
import { sumBy } from '../../utils/collections';
import { addLocalDays, countDaysBetween } from '../../utils/localDate';
import { planDailySession, readDrillState } from './planSession';
import { recordAnswer, recordAttempt } from './recordAnswer';
import { advanceSession, type Session, type SessionOutcome } from './session';

const DAY_COUNT = 365;
const PRODUCT_ACCURACY = 0.96;
const ORDER_ACCURACY = 0.94;
const RELAUNCH_PROBABILITY = 0.03;

interface StudyDay {
  date: string;
  itemsBefore: readonly DrillItem[];
  itemsAfter: readonly DrillItem[];
  outcomes: SessionOutcome[];
}

function startSession(database: Database, date: string): Session {
  return { remainingEntries: planDailySession(readDrillState(database, date)), outcomes: [] };
}

/** Finishes the drill every day, and sometimes relaunches the app in the middle of a session. */
async function simulateYear(seed: number) {
  const random = createSeededRandom(seed);
  const storage = createMemoryStorage();
  let database = await openDatabase(storage);
  const days: StudyDay[] = [];
  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex++) {
    const date = addLocalDays('2027-01-01', dayIndex);
    const itemsBefore = database.drillItems.getAll();
    const outcomes: SessionOutcome[] = [];
    let session = startSession(database, date);
    while (session.remainingEntries.length > 0) {
      const [entry] = session.remainingEntries;
      const productCorrect = random() < PRODUCT_ACCURACY;
      const orderCorrect = random() < ORDER_ACCURACY;
      if (!productCorrect) recordAnswer(database, { entry, result: 'product_wrong', today: date });
      const result = recordAttempt(database, entry, {
        id: `${date}-${outcomes.length}`.padEnd(36, '0'),
        now: new Date(`${date}T12:00`),
        productCorrect,
        orderCorrect,
        wrongPositions: orderCorrect ? [] : [0, 1],
      });
      outcomes.push({ ...entry, result });
      session = advanceSession(session, result);
      if (random() < RELAUNCH_PROBABILITY) {
        await database.storage.flush();
        database = await openDatabase(storage);
        session = startSession(database, date);
      }
    }
    days.push({ date, itemsBefore, itemsAfter: database.drillItems.getAll(), outcomes });
  }
  await database.storage.flush();
  return { days, storage };
}

function findItem(items: readonly DrillItem[], reactionId: string) {
  return items.find((item) => item.reactionId === reactionId);
}

function getScheduledOutcomes({ outcomes }: StudyDay) {
  return outcomes.filter(({ kind }) => kind === 'scheduled');
}

function getPriority({ dueDate, box }: DrillItem) {
  return `${dueDate} box ${box}`;
}

describe.each([1, 2])('a year of daily study with seed %i', (seed) => {
  let year: Awaited<ReturnType<typeof simulateYear>>;
  beforeAll(async () => {
    year = await simulateYear(seed);
  }, 60_000);

  test('asks ten distinct reactions a day, or all that are due or unseen', () => {
    year.days.forEach(({ date, itemsBefore, outcomes }) => {
      const availableCount = REACTIONS.length - itemsBefore.filter(({ dueDate }) => dueDate > date).length;
      expect(new Set(outcomes.map(({ reactionId }) => reactionId)).size).toBe(Math.min(10, availableCount));
    });
  });

  test('asks due items by due date and then by lowest box', () => {
    year.days.forEach((day) => {
      const dueItems = day.itemsBefore.filter(({ dueDate }) => dueDate <= day.date);
      const askedItems = getScheduledOutcomes(day).flatMap(
        ({ reactionId }) => findItem(day.itemsBefore, reactionId) ?? [],
      );
      expect(askedItems.map(getPriority)).toEqual(dueItems.map(getPriority).sort().slice(0, 10));
    });
  });

  test('fills the remainder with unseen reactions in course order', () => {
    const newIds = year.days.flatMap((day) =>
      getScheduledOutcomes(day)
        .map(({ reactionId }) => reactionId)
        .filter((reactionId) => !findItem(day.itemsBefore, reactionId)),
    );
    expect(newIds.length).toBeGreaterThan(50);
    expect(newIds).toEqual(REACTIONS.slice(0, newIds.length).map(({ id }) => id));
  });

  test('moves each item by its first answer of the day, with intervals of 1, 2, 4, 8 and 16 days', () => {
    year.days.forEach((day) =>
      getScheduledOutcomes(day).forEach(({ reactionId, result }) => {
        const previousBox = findItem(day.itemsBefore, reactionId)?.box ?? 0;
        const expectedBox = result === 'correct' ? Math.min(5, previousBox + 1) : 0;
        const { box, dueDate } = findItem(day.itemsAfter, reactionId) as DrillItem;
        expect([box, countDaysBetween(day.date, dueDate)]).toEqual([expectedBox, [1, 1, 2, 4, 8, 16][expectedBox]]);
      }),
    );
  });

  test('repeats each miss exactly once, after the day’s other items', () => {
    year.days.forEach((day) => {
      const scheduledOutcomes = getScheduledOutcomes(day);
      const missedIds = scheduledOutcomes
        .filter(({ result }) => result !== 'correct')
        .map(({ reactionId }) => reactionId);
      expect(day.outcomes.slice(scheduledOutcomes.length).map(({ reactionId }) => reactionId)).toEqual(missedIds);
    });
  });

  test('rotates a reaction through all of its examples', () => {
    const outcomes = year.days.flatMap(getScheduledOutcomes).filter(({ reactionId }) => reactionId === REACTIONS[0].id);
    expect(new Set(outcomes.map(({ exampleIndex }) => exampleIndex))).toEqual(new Set([0, 1, 2]));
  });

  test('leaves storage under 1 MB', () => {
    expect(sumBy([...year.storage.texts], ([key, text]) => Buffer.byteLength(key + text))).toBeLessThan(1_000_000);
  });
});
