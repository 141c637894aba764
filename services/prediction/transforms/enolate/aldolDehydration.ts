import { getSpecies, hasTrait } from '../../../../data/reagents';
import STEPS from '../../../../data/steps/enolate.json';
import TEXT from '../../../../data/text/enolate.json';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { getBondOrder, getElement, getHeavyNeighborIds } from '../../../chemistry/molecule';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, protonate, WATER } from '../../mechanism/protonTransfers';
import { findAcidicSites, isAldehydeOrKetone } from '../../selectivity/acidity';
import type { TransformContext, TransformResult } from '../../types';
import {
  type AldolUnit,
  buildEnoneFactors,
  canDehydrate,
  dehydrateInBase,
  findEnoneTraps,
  retainTransEnone,
} from './aldolSteps';
import { createTrapBuilder, formEnol } from './enolateSteps';

interface DrawnAldol extends AldolUnit {
  alcohol: FunctionalGroup;
}

/** Returns each β-hydroxy aldehyde or ketone that has an α-hydrogen between the two groups. */
export function findDrawnAldols({ molecule, groups }: TransformContext): DrawnAldol[] {
  const donors = findAcidicSites(molecule).filter((site) => site.isAlpha && isAldehydeOrKetone(site.groups[0]));
  return filterGroups(groups, 'alcohol').flatMap((alcohol) =>
    donors
      .filter((donor) => getBondOrder(molecule, donor.atomId, alcohol.atomIds[0]) > 0)
      .map((donor) => ({ donor, alcohol, acceptorIds: alcohol.atomIds })),
  );
}

function dehydrateInAcid({ molecule, reagent }: TransformContext, aldol: DrawnAldol): Mechanism {
  const mechanism = new Mechanism(molecule);
  const acid = getSpecies(reagent, 'acid');
  const alpha = aldol.donor.atomId;
  const [carbon, oxygen] = aldol.donor.groups[0].atomIds;
  const [beta, leavingGroup] = aldol.acceptorIds;
  formEnol(mechanism, [alpha, carbon, oxygen], acid);
  protonate(mechanism, leavingGroup, { acid, site: TEXT.stepSites.hydroxyl, purpose: TEXT.purposes.leavingGroup });
  mechanism.applyStep(STEPS.waterLoss, { oxygen, carbon, alpha, beta, leavingGroup });
  retainTransEnone(mechanism, aldol);
  deprotonate(mechanism, oxygen, { base: WATER });
  return mechanism;
}

/** A drawn aldol loses water toward its carbonyl group when it is heated with acid or base. */
export function applyAldolDehydration(context: TransformContext): TransformResult {
  const { molecule, reagent, sites } = context;
  const aldols = findDrawnAldols(context).filter(({ donor }) => sites.includes(donor.groups[0]));
  if (aldols.length === 0) return { status: 'not_applicable' };
  const [aldol] = aldols;
  // A heteroatom on the α carbon would give an enol or an enamine, which reacts further.
  const hasAlphaHeteroatom = getHeavyNeighborIds(molecule, aldol.donor.atomId).some(
    (id) => getElement(molecule, id) !== 'C',
  );
  if (aldols.length > 1 || hasAlphaHeteroatom || !canDehydrate(molecule, aldol)) return { status: 'unsupported' };
  const isAcidic = hasTrait(reagent, 'acidic');
  const mechanism = isAcidic
    ? dehydrateInAcid(context, aldol)
    : dehydrateInBase(new Mechanism(molecule), aldol, reagent);
  const { dehydration } = TEXT;
  const [betaId, oxygenId] = aldol.acceptorIds;
  return {
    status: 'reacted',
    reactionId: 'aldol_dehydration',
    mechanisms: [mechanism],
    claimedGroups: [aldol.alcohol, ...sites],
    explain: () => ({
      summary: dehydration.summary,
      factors: buildEnoneFactors(mechanism.molecule, aldol, isAcidic ? dehydration.inAcid : dehydration.inBase),
      labelIds: [isAcidic ? 'aldolCondensation' : 'conjugateBaseElimination'],
    }),
    findTraps: () => [
      ...findEnoneTraps(molecule, mechanism, aldol),
      createTrapBuilder()(
        dehydration.traps.saturated,
        rewriteMolecule(molecule, { bonds: [[betaId, oxygenId, 0]], discardedAtomIds: [oxygenId] }),
      ),
    ],
  };
}
