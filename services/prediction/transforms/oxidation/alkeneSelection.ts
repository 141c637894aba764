import TEXT from '../../../../data/text/oxidationAlkene.json';
import type { TextValues } from '../../../../utils/text';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { getPiBond, rankAlkenes } from '../../selectivity/alkeneReactivity';
import { describeAlkene } from '../../selectivity/alkeneStability';
import type { Factor, TransformContext, TrapCandidate } from '../../types';
import type { SynAddition } from './synAddition';

/** What one equivalent of an electrophilic oxidant does to a molecule with one or more C=C bonds. */
export interface AlkeneSelection {
  /** More than one is a true tie. */
  additions: SynAddition[];
  site: FunctionalGroup;
  /** The closest C=C that lost, and its product. */
  rival?: { site: FunctionalGroup; addition?: SynAddition };
}

/** Runs `addTo` on the most electron-rich C=C. Undefined where the face of that C=C is unsettled. */
export function selectAlkene(
  { molecule }: TransformContext,
  alkenes: readonly FunctionalGroup[],
  addTo: (site: FunctionalGroup) => SynAddition | undefined,
): AlkeneSelection | undefined {
  const { favored, disfavored } = rankAlkenes(molecule, alkenes);
  const additions = favored.flatMap((site) => addTo(site) ?? []);
  if (additions.length < favored.length) return undefined;
  const rival = disfavored.map(({ candidate }) => ({ site: candidate, addition: addTo(candidate) }))[0];
  return { additions, site: favored[0], rival };
}

function getSiteFactorText(
  { molecule }: TransformContext,
  site: FunctionalGroup,
  rivalSite: FunctionalGroup,
): Omit<Factor, 'figure'> {
  if (rivalSite.kind === 'michaelAcceptor' && site.kind !== 'michaelAcceptor') return TEXT.site.electronPoor;
  const [siteCount, rivalCount] = [site, rivalSite].map(
    (group) => describeAlkene(molecule, getPiBond(group)).substituentCount,
  );
  return siteCount > rivalCount ? TEXT.site.substitution : TEXT.site.donation;
}

export function explainAlkeneSelection(
  context: TransformContext,
  { site, rival, additions }: AlkeneSelection,
  values: TextValues,
): Factor[] {
  const { molecule, sites } = context;
  if (additions.length > 1) {
    const carbonIds = additions.flatMap(({ attachments }) => attachments.map(([carbonId]) => carbonId));
    return [buildFactor(TEXT.site.tie, values, buildMoleculeFigure(molecule, carbonIds))];
  }
  const figure = buildMoleculeFigure(molecule, getPiBond(site));
  if (rival) {
    const siteValues = {
      ...values,
      favored: describeAlkene(molecule, getPiBond(site)).name,
      disfavored: describeAlkene(molecule, getPiBond(rival.site)).name,
    };
    return [buildFactor(getSiteFactorText(context, site, rival.site), siteValues, figure)];
  }
  const hasTwin = sites.some((other) => other !== site && other.kind === site.kind);
  return hasTwin ? [buildFactor(TEXT.site.equivalent, values, figure)] : [];
}

export function findRivalAlkeneTraps({ rival }: AlkeneSelection): TrapCandidate[] {
  return rival?.addition
    ? [buildTrap(TEXT.site.trap, {}, { source: rival.addition.mechanism, occurrence: 'minor' })]
    : [];
}
