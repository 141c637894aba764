import type { Prediction, Structure } from '../../database/schemas';

export function countSavedItems(structures: readonly Structure[], predictions: readonly Prediction[]): number {
  return structures.length + predictions.filter(({ saved }) => saved).length;
}
