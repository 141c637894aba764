import type { Database } from '../../database/openDatabase';
import type { DrillItem } from '../../database/schemas';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

export interface Miss {
  reactionId: string;
  result: Exclude<NonNullable<DrillItem['lastResult']>, 'correct'>;
  today: LocalDate;
}

/** Any miss, in the drill, in practice or on a trap, puts the reaction in box 0, due tomorrow. */
export function recordMiss(database: Database, { reactionId, result, today }: Miss): void {
  database.drillItems.put({ reactionId, box: 0, dueDate: addLocalDays(today, 1), lastResult: result, streak: 0 });
}
