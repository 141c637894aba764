import { type DrillSummary, summarizeDrill } from '../../services/drill/planSession';
import { useStored } from '../app/useStored';
import { useToday } from '../app/useToday';

/** Today's counts. A free user sees those that Pro would unlock. */
export function useDrillSummary(): DrillSummary {
  return summarizeDrill({
    drillItems: useStored('drillItems'),
    drillDay: useStored('drillDay'),
    examType: useStored('exam').type,
    today: useToday(),
  });
}
