import { type Database, EMPTY_DRILL_DAY } from '../../database/openDatabase';

/** Saved structures, settings, the subscription and the free allowance remain. */
export function resetProgress({ drillItems, drillDay, attempts, predictions }: Database): void {
  drillItems.clear();
  drillDay.set(EMPTY_DRILL_DAY);
  attempts.clear();
  predictions.clear();
}
