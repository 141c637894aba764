import { sortBy, uniqueBy } from '../utils/collections';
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

function selectExpiredPredictions(predictions: readonly schemas.Prediction[]): schemas.Prediction[] {
  const unsavedPredictions = predictions.filter(({ saved }) => !saved);
  return sortBy(unsavedPredictions, ({ createdAt }) => -Date.parse(createdAt)).slice(MAX_UNSAVED_PREDICTION_COUNT - 1);
}

/** Each reaction's latest attempt is spared, because the practice list shows it. */
function selectExpiredAttempts(attempts: readonly schemas.Attempt[]): schemas.Attempt[] {
  if (attempts.length < MAX_ATTEMPT_COUNT) return [];
  const newestFirst = sortBy(attempts, ({ at }) => -Date.parse(at));
  const latestAttempts = new Set(uniqueBy(newestFirst, ({ reactionId }) => reactionId));
  return newestFirst
    .filter((attempt) => !latestAttempts.has(attempt))
    .slice(MAX_ATTEMPT_COUNT - latestAttempts.size - 1);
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
      selectExpired: selectExpiredPredictions,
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
      selectExpired: selectExpiredAttempts,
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
