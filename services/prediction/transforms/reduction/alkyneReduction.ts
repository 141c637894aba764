import { getSpecies, hasTrait } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/reduction.json';
import TEXT from '../../../../data/text/reductionAlkyne.json';
import HYDROGENATION_TEXT from '../../../../data/text/reductionHydrogenation.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { type AtomId, type AtomPair, getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { findSmallestRing } from '../../../chemistry/rings';
import { areCis, invertDoubleBond } from '../../../chemistry/stereo';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { protonate } from '../../mechanism/protonTransfers';
import { getPiBond } from '../../selectivity/alkeneReactivity';
import { addSparedGroups, selectNextSite } from '../../selectivity/chemoselectivity';
import type { Explanation, Panel, Transform, TransformContext, TrapCandidate } from '../../types';
import { buildReagentTrap, buildRewriteTrap, getProducts } from '../oxidation/outcomes';
import { findOverreductionTraps, findRingReductionTraps } from './overreduction';
import { saturateBond } from './reductionSteps';

/** A smaller ring is too strained for the dissolving metal to deliver the trans alkene. */
const SMALLEST_TRANS_REDUCTION_RING_SIZE = 11;

interface PartialReduction {
  site: FunctionalGroup;
  mechanism: Mechanism;
  geometry: 'cis' | 'trans';
}

/** Keeps the alkene whose hydrogens have `geometry`. A terminal alkene has only one. */
function retainGeometry(mechanism: Mechanism, [firstId, secondId]: AtomPair, geometry: 'cis' | 'trans'): void {
  const [firstHydrogenId] = getHydrogenIds(mechanism.molecule, firstId);
  const [secondHydrogenId] = getHydrogenIds(mechanism.molecule, secondId);
  mechanism.retainIsomers(
    (alkene) => areCis(alkene, [firstHydrogenId, firstId, secondId, secondHydrogenId]) !== (geometry === 'trans'),
  );
}

function explainPartialReduction(
  context: TransformContext,
  { site, mechanism, geometry }: PartialReduction,
): Explanation {
  const { molecule } = context;
  const text = TEXT[geometry];
  const bond = getPiBond(site);
  const factors = [buildFactor(text.extentFactor, {}, buildMoleculeFigure(molecule, bond))];
  const isTerminal = site.kind === 'terminalAlkyne';
  if (!isTerminal) {
    const [product] = getProducts(mechanism, molecule);
    const getPanel = (alkene: Molecule, caption: string): Panel => ({
      molecule: alkene,
      highlightedAtomIds: bond,
      caption,
    });
    factors.push(
      buildFactor(
        text.geometryFactor,
        {},
        {
          kind: 'comparison',
          favored: getPanel(product, text.captions.favored),
          disfavored: getPanel(invertDoubleBond(product, bond), text.captions.disfavored),
        },
      ),
    );
  }
  const explanation: Explanation = {
    summary: isTerminal ? TEXT.terminalSummary : text.summary,
    factors,
    labelIds: geometry === 'cis' ? ['lindlarReduction', 'syn'] : ['dissolvingMetalReduction', 'anti'],
  };
  return addSparedGroups(explanation, context, { reasons: text.spared });
}

function findPartialReductionTraps(
  context: TransformContext,
  { site, mechanism, geometry }: PartialReduction,
): TrapCandidate[] {
  const { molecule, groups } = context;
  const products = getProducts(mechanism, molecule);
  const alkenes = filterGroups(groups, 'alkene');
  const otherGeometry = buildTrap(
    TEXT[geometry].traps.otherGeometry,
    {},
    {
      source: products.map((product) => invertDoubleBond(product, getPiBond(site))),
      occurrence: 'not_formed',
      alternativeReagentId: geometry === 'cis' ? 'na_nh3' : 'h2_lindlar',
    },
  );
  const bonds = alkenes.map((alkene) => [...getPiBond(alkene), 1] as const);
  return [
    otherGeometry,
    buildReagentTrap(context, TEXT[geometry].traps.alkane, 'h2_pdc'),
    buildRewriteTrap(TEXT.alkeneTrap, products, { bonds }),
    ...findOverreductionTraps(products),
  ];
}

export const applyAlkyneHydrogenation: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  const site = selectNextSite(molecule, sites);
  const bond = getPiBond(site);
  const mechanism = new Mechanism(molecule);
  saturateBond(mechanism, bond, { reagent, ...TEXT.steps.alkyne });
  retainGeometry(mechanism, bond, 'cis');
  if (hasTrait(reagent, 'mild')) {
    const reduction: PartialReduction = { site, mechanism, geometry: 'cis' };
    return {
      status: 'reacted',
      reactionId: 'lindlar_reduction',
      mechanisms: [mechanism],
      extent: 'everyGroup',
      explain: () => explainPartialReduction(context, reduction),
      findTraps: () => findPartialReductionTraps(context, reduction),
    };
  }
  const alkenes = getProducts(mechanism, molecule);
  saturateBond(mechanism, bond, { reagent, ...TEXT.steps.alkene });
  const text = TEXT.complete;
  return {
    status: 'reacted',
    reactionId: 'alkyne_hydrogenation',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => {
      const factors = [buildFactor(text.extentFactor, {}, buildMoleculeFigure(molecule, bond))];
      const explanation: Explanation = { summary: text.summary, factors, labelIds: ['hydrogenation'] };
      return addSparedGroups(explanation, context, { reasons: HYDROGENATION_TEXT.spared });
    },
    findTraps: () => [
      buildTrap(
        text.traps.alkene,
        {},
        { source: alkenes, occurrence: 'not_formed', alternativeReagentId: 'h2_lindlar' },
      ),
      buildReagentTrap(context, text.traps.trans, 'na_nh3'),
      ...findOverreductionTraps(getProducts(mechanism, molecule)),
      ...findRingReductionTraps(getProducts(mechanism, molecule)),
    ],
  };
};

export const applyDissolvingMetalReduction: Transform = (context) => {
  const { molecule, reagent, sites } = context;
  const site = selectNextSite(molecule, sites);
  const bond = getPiBond(site);
  const ring = findSmallestRing(molecule, bond);
  if (ring && ring.length < SMALLEST_TRANS_REDUCTION_RING_SIZE) return { status: 'unsupported' };
  const [first, second] = bond;
  const acid = getSpecies(reagent, 'acid');
  const mechanism = new Mechanism(molecule);
  const addMetal = (): AtomId => mechanism.addSpecies(getSpecies(reagent, 'nucleophile').smiles)[0];
  mechanism.applyStep(STEPS.alkyneElectronTransfer, { metal: addMetal(), first, second });
  protonate(mechanism, first, { acid, ...TEXT.steps.radicalAnion });
  mechanism.applyStep(STEPS.radicalElectronTransfer, { metal: addMetal(), carbon: second });
  protonate(mechanism, second, { acid, ...TEXT.steps.vinylAnion });
  retainGeometry(mechanism, bond, 'trans');
  const reduction: PartialReduction = { site, mechanism, geometry: 'trans' };
  return {
    status: 'reacted',
    reactionId: 'dissolving_metal_reduction',
    mechanisms: [mechanism],
    extent: 'everyGroup',
    explain: () => explainPartialReduction(context, reduction),
    findTraps: () => findPartialReductionTraps(context, reduction),
  };
};
