import { GROUP_NAMES } from '../../../../data/groupKinds';
import { getSpecies } from '../../../../data/reagents';
import type { Reagent } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/enolate.json';
import TEXT from '../../../../data/text/enolate.json';
import { sortBy } from '../../../../utils/collections';
import {
  type AtomId,
  getFragment,
  getHydrogenIds,
  getSubstituentIds,
  isSp3Carbon,
  type Molecule,
} from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { isBridgehead } from '../../../chemistry/rings';
import { areCis, findGeometryFixingRing, invertDoubleBond } from '../../../chemistry/stereo';
import { getSymmetryClasses } from '../../../chemistry/symmetry';
import { buildFactor, buildMoleculeFigure } from '../../explanation';
import type { Mechanism } from '../../mechanism/Mechanism';
import { protonate } from '../../mechanism/protonTransfers';
import { type AcidicSite } from '../../selectivity/acidity';
import { getSubstituentBulk } from '../../selectivity/sterics';
import type { Factor, TrapCandidate } from '../../types';
import { attackCarbonyl, createTrapBuilder, formEnolate, removeAlphaProton } from './enolateSteps';

/** The α carbon of an aldol, with the β carbon and its oxygen: the two atoms of the carbonyl that is attacked. */
export interface AldolUnit {
  donor: AcidicSite;
  acceptorIds: readonly AtomId[];
}

/** `molecule` holds both partners. */
export function addAldol(molecule: Molecule, { donor, acceptorIds }: AldolUnit, reagent: Reagent): Mechanism {
  const mechanism = formEnolate(molecule, donor.atomId, getSpecies(reagent, 'base'));
  attackCarbonyl(mechanism, acceptorIds, { donorIds: [donor.atomId] });
  protonate(mechanism, acceptorIds[1], { acid: getSpecies(reagent, 'solvent'), site: GROUP_NAMES.alkoxide });
  return mechanism;
}

export function canDehydrate(aldol: Molecule, { donor, acceptorIds: [betaId] }: AldolUnit): boolean {
  return getHydrogenIds(aldol, donor.atomId).length > 0 && !isBridgehead(aldol, betaId);
}

/** A nitrile is linear and takes up little room, so it does not decide the geometry. */
function getCarbonylIds({ groups }: AcidicSite): AtomId[] {
  return groups.filter(({ kind }) => kind !== 'nitrile').map(({ atomIds }) => atomIds[0]);
}

/** Returns the β substituent that ends up trans to the carbonyl, or undefined where the geometry is no choice. */
function findTransSubstituentId(enone: Molecule, { donor, acceptorIds: [betaId] }: AldolUnit): AtomId | undefined {
  if (getCarbonylIds(donor).length !== 1 || findGeometryFixingRing(enone, [donor.atomId, betaId])) return undefined;
  const getBulk = (atomId: AtomId): number => getSubstituentBulk(enone, [betaId, atomId]);
  const [smallerId, largerId] = sortBy(getSubstituentIds(enone, betaId, donor.atomId), getBulk);
  return getBulk(largerId) > getBulk(smallerId) ? largerId : undefined;
}

export function retainTransEnone(mechanism: Mechanism, unit: AldolUnit): void {
  const transId = findTransSubstituentId(mechanism.molecule, unit);
  if (transId === undefined) return;
  const { donor, acceptorIds } = unit;
  mechanism.retainIsomers((enone) => !areCis(enone, [getCarbonylIds(donor)[0], donor.atomId, acceptorIds[0], transId]));
}

/** Continues `mechanism` with the E1cB loss of water. */
export function dehydrateInBase(mechanism: Mechanism, unit: AldolUnit, reagent: Reagent): Mechanism {
  const [beta, oxygen] = unit.acceptorIds;
  const condensation = mechanism.clone();
  removeAlphaProton(condensation, unit.donor.atomId, { base: getSpecies(reagent, 'base'), site: TEXT.stepSites.aldol });
  condensation.applyStep(STEPS.hydroxideLoss, { alpha: unit.donor.atomId, beta, oxygen });
  retainTransEnone(condensation, unit);
  return condensation;
}

export function buildEnoneFactors(enone: Molecule, unit: AldolUnit, text = TEXT.dehydration.inBase): Factor[] {
  const doubleBond = [unit.donor.atomId, unit.acceptorIds[0]] as const;
  const conjugation = buildFactor(
    text,
    {},
    buildMoleculeFigure(enone, [...doubleBond, ...unit.donor.groups[0].atomIds.slice(0, 2)]),
  );
  if (findTransSubstituentId(enone, unit) === undefined) return [conjugation];
  const { geometry, geometryCaptions } = TEXT.dehydration;
  return [
    conjugation,
    buildFactor(
      geometry,
      {},
      {
        kind: 'comparison',
        favored: { molecule: enone, highlightedAtomIds: doubleBond, caption: geometryCaptions.favored },
        disfavored: {
          molecule: invertDoubleBond(enone, doubleBond),
          highlightedAtomIds: doubleBond,
          caption: geometryCaptions.disfavored,
        },
      },
    ),
  ];
}

/** The wrong ways to lose water from `aldol`: away from the carbonyl, or with the crowded geometry. */
export function findEnoneTraps(aldol: Molecule, condensation: Mechanism, unit: AldolUnit): TrapCandidate[] {
  const buildTrap = createTrapBuilder();
  const [betaId, oxygenId] = unit.acceptorIds;
  const alphaId = unit.donor.atomId;
  const gammaIds = getSubstituentIds(aldol, betaId, alphaId).filter(
    (id) => isSp3Carbon(aldol, id) && getHydrogenIds(aldol, id).length > 0,
  );
  const unconjugatedTraps = sortBy(gammaIds, (id) => getSymmetryClasses(aldol)[id])
    .slice(0, 1)
    .map((gammaId) => {
      const bonds = [[betaId, gammaId, 2] as const, [betaId, oxygenId, 0] as const];
      return buildTrap(
        TEXT.dehydration.traps.unconjugated,
        rewriteMolecule(getFragment(aldol, betaId), { bonds, discardedAtomIds: [oxygenId] }),
      );
    });
  const crowdedIsomers = condensation.isomers.map((isomer) =>
    invertDoubleBond(getFragment(isomer, betaId), [alphaId, betaId]),
  );
  return [...unconjugatedTraps, buildTrap(TEXT.dehydration.traps.geometry, crowdedIsomers)];
}
