import type { LabelId } from '../../../../data/glossary';
import { hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/radical.json';
import { isDefined } from '../../../../utils/collections';
import { capitalize, fillText } from '../../../../utils/text';
import { hasSameConstitution } from '../../../chemistry/isomorphism';
import { getAtom } from '../../../chemistry/molecule';
import { removeRedundantStereo } from '../../../chemistry/stereogenicity';
import { areEquivalentAtoms } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import { buildResonanceFigure, getConjugatedForms, shiftCenter } from '../../resonance';
import type { Ranking } from '../../selectivity/rankCandidates';
import type { Explanation, Factor, Figure, Panel, TransformContext } from '../../types';
import { type Bromination, brominateSite } from './radicalChain';
import type { RadicalSite, SiteFeature } from './radicalSites';

export interface BrominationOutcome {
  context: TransformContext;
  ranking: Ranking<RadicalSite, SiteFeature>;
  /** One per constitution of the major product. */
  brominations: readonly Bromination[];
  /** The first bromination's allylic radical, finished at its other end. */
  otherEnd?: Bromination;
}

function buildRadicalPanel({ radicalSpecies, site }: Bromination): Panel {
  return { molecule: radicalSpecies, highlightedAtomIds: [site.carbonId], caption: capitalize(site.radical.name) };
}

function buildRadicalFigure({ radicalSpecies, site }: Bromination): Figure {
  const form = { molecule: radicalSpecies, centerId: site.carbonId };
  const [allylPath] = site.allylPaths;
  return buildResonanceFigure(allylPath ? [form, shiftCenter(form, allylPath)] : getConjugatedForms(form));
}

function explainSite({ context: { molecule, reagent }, ranking, brominations }: BrominationOutcome): Factor {
  const [bromination] = brominations;
  const { carbonId, radical } = bromination.site;
  const values = { radical: radical.name };
  const favoredIds = ranking.favored.map((site) => site.carbonId);
  const figure = buildMoleculeFigure(molecule, favoredIds);
  if (!favoredIds.every((atomId) => areEquivalentAtoms(molecule, atomId, carbonId)))
    return buildFactor(TEXT.sites.tie, values, figure);
  const [rival] = ranking.disfavored;
  if (!rival) return buildFactor(TEXT.sites.only, values, figure);
  const isDecidedByResonance = radical.resonance !== undefined && rival.candidate.radical.resonance === undefined;
  const stabilityText = isDecidedByResonance ? TEXT.sites.resonance : TEXT.sites.degree;
  return buildFactor(
    rival.feature === 'farEnd' ? TEXT.sites.farEnd : stabilityText,
    { ...values, rival: rival.candidate.radical.name },
    {
      kind: 'comparison',
      favored: buildRadicalPanel(bromination),
      disfavored: buildRadicalPanel(brominateSite(molecule, reagent, rival.candidate)[0]),
    },
  );
}

function getAllylicText(bromination: Bromination, otherEnd: Bromination): Omit<Factor, 'figure'> {
  if (hasSameConstitution(bromination.mechanism.molecule, otherEnd.mechanism.molecule)) return TEXT.ends.symmetric;
  if (bromination.alkene?.conjugationCount !== otherEnd.alkene?.conjugationCount) return TEXT.ends.conjugation;
  return bromination.alkene?.name === otherEnd.alkene?.name ? TEXT.ends.tie : TEXT.ends.substitution;
}

function explainResonance({ brominations: [bromination], otherEnd }: BrominationOutcome): Factor | undefined {
  if (!bromination.site.radical.resonance) return undefined;
  return buildFactor(
    otherEnd ? getAllylicText(bromination, otherEnd) : TEXT.ends.benzylic,
    { alkene: bromination.alkene?.name ?? '', otherAlkene: otherEnd?.alkene?.name ?? '' },
    buildRadicalFigure(bromination),
  );
}

export function hasNewStereocenter({ mechanism, brominatedId }: Bromination): boolean {
  return getAtom(removeRedundantStereo(mechanism.molecule), brominatedId).configuration !== undefined;
}

export function explainBromination(outcome: BrominationOutcome): Explanation {
  const { context, brominations } = outcome;
  const [bromination] = brominations;
  const { site, radicalSpecies, brominatedId, doubleBond } = bromination;
  const summary = hasTrait(context.reagent, 'mild') ? TEXT.summaries.nbs : TEXT.summaries.bromine;
  const ending = brominatedId === site.carbonId ? TEXT.summaries.direct : TEXT.summaries.shifted;
  const resonanceLabelIds: LabelId[] = site.radical.resonance
    ? [doubleBond ? 'allylicPosition' : 'benzylicPosition']
    : [];
  return {
    summary: fillText(summary, { radical: site.radical.name, ending }),
    factors: [
      doubleBond && buildFactor(TEXT.pathway, {}, buildMoleculeFigure(context.molecule, site.allylPaths[0])),
      explainSite(outcome),
      explainResonance(outcome),
      hasNewStereocenter(bromination)
        ? buildFactor(TEXT.faces, {}, buildMoleculeFigure(radicalSpecies, [brominatedId]))
        : undefined,
    ].filter(isDefined),
    labelIds: ['radicalSubstitution', ...resonanceLabelIds],
  };
}
