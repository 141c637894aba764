import type { Attempt } from '../../database/schemas';
import { sortBy } from '../../utils/collections';

/** Returns each reaction's latest attempt at its mechanism, in practice or in the drill. */
export function indexLastAttempts(attempts: readonly Attempt[]): ReadonlyMap<string, Attempt> {
  return new Map(sortBy(attempts, ({ at }) => Date.parse(at)).map((attempt) => [attempt.reactionId, attempt]));
}
