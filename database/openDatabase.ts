import { sortBy } from '../utils/collections';
import { type KeyValueStorage, RecordStorage } from './RecordStorage';
import { type Collection, createCollection, createSingleton, type Singleton } from './repositories';
import * as schemas from './schemas';

/** Saved structures and saved predictions together. At 60 atoms each they fill about 4 of Android's 6 MB. */
export const MAX_SAVED_ITEM_COUNT = 500;
export const MAX_UNSAVED_PREDICTION_COUNT = 20;
export const MAX_ATTEMPT_COUNT = 300;

const EPOCH = new Date(0).toISOString();

export const EMPTY_DRILL_DAY: schemas.DrillDay = { date: '1970-01-01', answeredReactionIds: [], repeatReactionIds: [] };

export interface Database {
  storage: RecordStorage;
  structures: Collection<schemas.Structure>;
  predictions: Collection<schemas.Prediction>;
  drillItems: Collection<schemas.DrillItem>;
  drillDay: Singleton<schemas.DrillDay>;
  attempts: Collection<schemas.Attempt>;
  exam: Singleton<schemas.Exam>;
  settings: Singleton<schemas.Settings>;
  entitlement: Singleton<schemas.CachedEntitlement>;
  allowance: Singleton<schemas.Allowance>;
  draft: Singleton<schemas.Draft>;
}

/** Returns the oldest records beyond those that fit in `maxCount` beside one new record. */
function selectOldest<StoredRecord>(
  records: readonly StoredRecord[],
  maxCount: number,
  getInstant: (record: StoredRecord) => string,
): StoredRecord[] {
  return sortBy(records, (record) => -Date.parse(getInstant(record))).slice(maxCount - 1);
}

/** Reads every record into memory. */
export async function openDatabase(keyValueStorage: KeyValueStorage): Promise<Database> {
  const storage = await RecordStorage.open(keyValueStorage);
  return {
    storage,
    structures: createCollection(storage, {
      name: 'structure',
      schema: schemas.structureSchema,
      getId: ({ id }) => id,
    }),
    predictions: createCollection(storage, {
      name: 'prediction',
      schema: schemas.predictionSchema,
      getId: ({ id }) => id,
      selectExpired: (records) =>
        selectOldest(
          records.filter(({ saved }) => !saved),
          MAX_UNSAVED_PREDICTION_COUNT,
          ({ createdAt }) => createdAt,
        ),
    }),
    drillItems: createCollection(storage, {
      name: 'drillItem',
      schema: schemas.drillItemSchema,
      getId: ({ reactionId }) => reactionId,
    }),
    drillDay: createSingleton(storage, {
      name: 'drillDay',
      schema: schemas.drillDaySchema,
      defaultRecord: EMPTY_DRILL_DAY,
    }),
    attempts: createCollection(storage, {
      name: 'attempt',
      schema: schemas.attemptSchema,
      getId: ({ id }) => id,
      selectExpired: (records) => selectOldest(records, MAX_ATTEMPT_COUNT, ({ at }) => at),
    }),
    exam: createSingleton(storage, { name: 'exam', schema: schemas.examSchema, defaultRecord: { type: 'final' } }),
    settings: createSingleton(storage, {
      name: 'settings',
      schema: schemas.settingsSchema,
      defaultRecord: { reminderOn: false, reminderTime: '18:00', onboarded: false },
    }),
    entitlement: createSingleton(storage, {
      name: 'entitlement',
      schema: schemas.entitlementSchema,
      defaultRecord: { active: false, inTrial: false, checkedAt: EPOCH },
    }),
    allowance: createSingleton(storage, {
      name: 'allowance',
      schema: schemas.allowanceSchema,
      defaultRecord: { date: '1970-01-01', predictionKeys: [] },
    }),
    draft: createSingleton(storage, {
      name: 'draft',
      schema: schemas.draftSchema,
      defaultRecord: { drawing: { atoms: [], bonds: [] }, reagentIds: [] },
    }),
  };
}
