import type { DrillItem } from '../../database/schemas';
import { addLocalDays, type LocalDate } from '../../utils/localDate';

export type DrillResult = NonNullable<DrillItem['lastResult']>;
type Box = DrillItem['box'];

const INTERVAL_DAYS_BY_BOX: Record<Box, number> = { 0: 1, 1: 1, 2: 2, 3: 4, 4: 8, 5: 16 };
const PROMOTED_BOX_BY_BOX: Record<Box, Box> = { 0: 1, 1: 2, 2: 3, 3: 4, 4: 5, 5: 5 };

export function getDrillResult(productCorrect: boolean, orderCorrect: boolean): DrillResult {
  if (productCorrect) return orderCorrect ? 'correct' : 'mechanism_wrong';
  return orderCorrect ? 'product_wrong' : 'both_wrong';
}

/** An unseen reaction starts in box 0. */
export function createDrillItem(reactionId: string, today: LocalDate): DrillItem {
  return { reactionId, box: 0, dueDate: today, streak: 0 };
}

export function scheduleDrillItem(item: DrillItem, result: DrillResult, today: LocalDate): DrillItem {
  const isCorrect = result === 'correct';
  const box = isCorrect ? PROMOTED_BOX_BY_BOX[item.box] : 0;
  return {
    ...item,
    box,
    dueDate: addLocalDays(today, INTERVAL_DAYS_BY_BOX[box]),
    lastResult: result,
    streak: isCorrect ? item.streak + 1 : 0,
  };
}
