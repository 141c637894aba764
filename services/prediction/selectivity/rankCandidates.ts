export interface Criterion<Candidate, Feature extends string> {
  feature: Feature;
  /** A higher score is favored. */
  getScore: (candidate: Candidate) => number;
}

export interface Ranking<Candidate, Feature extends string> {
  /** More than one is a true tie. */
  favored: Candidate[];
  /** Closest competitor first, each with the feature that decided against it. */
  disfavored: { candidate: Candidate; feature: Feature }[];
}

/** Applies `criteria` in order; each one decides only among the candidates that the earlier ones left tied. */
export function rankCandidates<Candidate, Feature extends string>(
  candidates: readonly Candidate[],
  criteria: readonly Criterion<Candidate, Feature>[],
): Ranking<Candidate, Feature> {
  let favored = [...candidates];
  const disfavored: Ranking<Candidate, Feature>['disfavored'] = [];
  for (const { feature, getScore } of criteria) {
    if (favored.length < 2) break;
    const scored = favored
      .map((candidate) => ({ candidate, score: getScore(candidate) }))
      .sort((first, second) => second.score - first.score);
    const bestScore = scored[0].score;
    favored = scored.filter(({ score }) => score === bestScore).map(({ candidate }) => candidate);
    disfavored.unshift(
      ...scored.filter(({ score }) => score < bestScore).map(({ candidate }) => ({ candidate, feature })),
    );
  }
  return { favored, disfavored };
}
