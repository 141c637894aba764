import type { Factor, ReactedResult, TrapCandidate } from '../types';

/** The comparison between the site that reacts and one that is left. */
export interface SiteChoice {
  explain: () => Factor;
  findTraps: () => TrapCandidate[];
}

/** Puts the question of which site reacts ahead of the other factors, and its traps ahead of the other traps. */
export function addSiteChoice(result: ReactedResult, choice: SiteChoice | undefined): ReactedResult {
  if (!choice) return result;
  return {
    ...result,
    explain: () => {
      const { summary, factors, labelIds } = result.explain();
      return { summary, factors: [choice.explain(), ...factors], labelIds: [...labelIds, 'chemoselective'] };
    },
    findTraps: () => [...choice.findTraps(), ...result.findTraps()],
  };
}
