import type { Database } from '../../database/openDatabase';
import type { LocalDate } from '../../utils/localDate';
import { createDrillItem, type DrillResult, scheduleDrillItem } from './schedule';

interface Miss {
  reactionId: string;
  result: Exclude<DrillResult, 'correct'>;
  today: LocalDate;
}

/** Any miss, in the drill, in practice or on a trap, puts the reaction in box 0, due tomorrow. */
export function recordMiss({ drillItems }: Database, { reactionId, result, today }: Miss): void {
  drillItems.put(scheduleDrillItem(drillItems.find(reactionId) ?? createDrillItem(reactionId, today), result, today));
}
