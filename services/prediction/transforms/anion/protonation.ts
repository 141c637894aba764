import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies, hasTrait } from '../../../../data/reagents';
import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/anion.json';
import TEXT from '../../../../data/text/anion.json';
import { sortBy } from '../../../../utils/collections';
import { fillText } from '../../../../utils/text';
import type { FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import {
  getAtom,
  getElement,
  getFragment,
  getHydrogenIds,
  type Molecule,
  replaceAtoms,
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildMoleculeFigure, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { HYDRONIUM } from '../../mechanism/protonTransfers';
import { findAcidicSites, WATER_PKA } from '../../selectivity/acidity';
import type { TransformContext, TransformResult, TrapCandidate } from '../../types';
import { applyDonorStep, getDonorIds } from './anions';

/** Stands for the pKa of an alkane, an alkene or an arene, which have no acidic site. */
const HYDROCARBON_PKA = 45;

function protonateAnion(molecule: Molecule, anion: FunctionalGroup, acid: Species): Mechanism {
  const mechanism = new Mechanism(molecule);
  const [acidId] = mechanism.addSpecies(acid.smiles);
  const roles = { acid: acidId, hydrogen: getHydrogenIds(mechanism.molecule, acidId)[0] };
  const values = { acid: acid.name, anion: GROUP_NAMES[anion.kind] };
  if (anion.kind === 'grignard') {
    const [carbon, magnesium] = anion.atomIds;
    mechanism.applyStep(STEPS.grignardProtonation, { ...roles, carbon, magnesium }, values);
  } else {
    applyDonorStep(mechanism, STEPS.anionProtonation, { donorIds: getDonorIds(anion), roles, values });
  }
  return mechanism;
}

/** Returns the anion with its proton back and no configuration at that atom. */
export function getConjugateAcid(molecule: Molecule, anion: FunctionalGroup): Molecule {
  const [donorId] = getDonorIds(anion);
  const neutral = getFragment(protonateAnion(molecule, anion, HYDRONIUM).molecule, donorId);
  return replaceAtoms(neutral, [{ ...getAtom(neutral, donorId), configuration: undefined }]);
}

export function getAnionPka(molecule: Molecule, anion: FunctionalGroup): number {
  const [donorId] = getDonorIds(anion);
  const site = findAcidicSites(getConjugateAcid(molecule, anion)).find(({ atomId }) => atomId === donorId);
  return site?.pKa ?? HYDROCARBON_PKA;
}

function findProtonationTraps({ molecule }: TransformContext, anion: FunctionalGroup): TrapCandidate[] {
  const neutral = getConjugateAcid(molecule, anion);
  const [donorId, centerId, heteroatomId] = getDonorIds(anion);
  const values = { anion: GROUP_NAMES[anion.kind] };
  const buildWrongProduct = (text: typeof TEXT.traps.enol, source: readonly Molecule[]): TrapCandidate =>
    buildTrap(text, values, { source, occurrence: 'not_formed' });
  const traps: TrapCandidate[] = [];
  if (anion.kind === 'enolate' && getElement(molecule, heteroatomId) === 'O') {
    const enols = rewriteMolecule(neutral, {
      bonds: [
        [donorId, centerId, 2],
        [centerId, heteroatomId, 1],
      ],
    });
    traps.push(buildWrongProduct(TEXT.traps.enol, enols));
  }
  if (anion.kind === 'grignard' || anion.kind === 'enolate') {
    traps.push(
      buildWrongProduct(TEXT.traps.hydroxylation, rewriteMolecule(neutral, { substituents: [[donorId, 'O']] })),
    );
  }
  return traps;
}

/** Water, an alcohol or an acid gives each anion its proton back, the strongest base first. */
export function applyProtonation(context: TransformContext): TransformResult {
  const { molecule, reagent, sites } = context;
  const [anion] = sortBy(sites, (site) => -getAnionPka(molecule, site));
  const pKa = getAnionPka(molecule, anion);
  const needsAcid = pKa < WATER_PKA && !hasTrait(reagent, 'acidic');
  const reagentAcid = getSpecies(reagent, 'acid');
  const acid = needsAcid ? HYDRONIUM : reagentAcid;
  const values = { anion: GROUP_NAMES[anion.kind], acid: acid.name, pKa };
  if (needsAcid && !hasTrait(reagent, 'workup')) {
    return { status: 'inert', reason: fillText(TEXT.weakAcid, { ...values, acid: reagentAcid.name }) };
  }
  const { protonation } = TEXT;
  const getFactorText = (): typeof protonation.strongerAcid => {
    if (needsAcid) return protonation.acidified;
    if (anion.kind === 'grignard') return protonation.grignard;
    if (anion.kind === 'enolate') return protonation.enolate;
    return pKa === WATER_PKA && !hasTrait(reagent, 'acidic') ? protonation.excess : protonation.strongerAcid;
  };
  return {
    status: 'reacted',
    reactionId: anion.kind === 'grignard' ? 'grignard_protonation' : 'anion_protonation',
    mechanisms: [protonateAnion(molecule, anion, acid)],
    // Hot acid goes on to hydrolyze or decarboxylate the neutral group.
    extent: hasTrait(reagent, 'heated') ? 'exhaustive' : 'everyGroup',
    explain: () => ({
      summary: fillText(protonation.summary, values),
      factors: [buildFactor(getFactorText(), values, buildMoleculeFigure(molecule, [getDonorIds(anion)[0]]))],
      labelIds: ['acidBase'],
    }),
    findTraps: () => findProtonationTraps(context, anion),
  };
}
