import { getSpecies, hasTrait } from '../../../../data/reagents';
import TEXT from '../../../../data/text/substitutionEliminationHalides.json';
import { fillText } from '../../../../utils/text';
import { isHalogen } from '../../../chemistry/elements';
import { filterGroups, type FunctionalGroup } from '../../../chemistry/groups/functionalGroup';
import { rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { buildFactor, buildTrap } from '../../explanation';
import { Mechanism } from '../../mechanism/Mechanism';
import { deprotonate, HYDRONIUM, protonate } from '../../mechanism/protonTransfers';
import type { ReactedResult, TransformContext, TrapCandidate } from '../../types';
import {
  type Attack,
  displace,
  explainInversion,
  findReplacedHydrogenTraps,
  findRetentionTraps,
  getAttackTextValues,
  getInversionLabelIds,
} from './displacement';
import { planE2 } from './elimination';
import { getReactiveAtom, isAlkoxide, type Sn2Cause } from './halidePathway';
import { findCationTraps } from './sn1';
import { buildSubstrateFigure, isAlphaToCarboxylicAcid, type Substrate } from './substrate';

/** The atom through which students wrongly attach cyanide. */
const CYANIDE_VIA_NITROGEN = { smiles: 'N#[C-]', name: 'cyanide' };

function isAmine({ reagent }: TransformContext): boolean {
  const { element, charge } = getReactiveAtom(getSpecies(reagent, 'nucleophile'));
  return element === 'N' && charge === 0;
}

/** Returns the COOH that the nucleophile turns into its salt. The workup restores it. */
function findSaltFormingAcids({ reagent, groups }: TransformContext, substrate: Substrate): FunctionalGroup[] {
  const { element } = getReactiveAtom(getSpecies(reagent, 'nucleophile'));
  if (isHalogen(element) || (hasTrait(reagent, 'strongBase') && !isAlphaToCarboxylicAcid(substrate))) return [];
  return filterGroups(groups, 'carboxylicAcid').slice(0, 1);
}

function runSn2(context: TransformContext, attack: Attack): Mechanism {
  const [acid] = findSaltFormingAcids(context, attack.substrate);
  if (!acid) return displace(attack);
  const start = attack.start.clone();
  deprotonate(start, acid.atomIds[2], { base: attack.nucleophile, site: 'the COOH', purpose: TEXT.acid.salt });
  const mechanism = displace({ ...attack, start });
  protonate(mechanism, acid.atomIds[2], { acid: HYDRONIUM, site: 'carboxylate', purpose: TEXT.acid.workup });
  return mechanism;
}

function findAlkeneTraps({ reagent }: TransformContext, attack: Attack): TrapCandidate[] {
  const { substrate, start } = attack;
  const elimination = planE2(substrate, { start, base: getSpecies(reagent, 'nucleophile'), control: 'smallBase' });
  if (!elimination) return [];
  const isStrongBase = hasTrait(reagent, 'strongBase');
  return [
    buildTrap(isStrongBase ? TEXT.traps.e2WithStrongBase : TEXT.traps.e2WithWeakBase, getAttackTextValues(attack), {
      source: elimination.mechanisms[0],
      occurrence: isStrongBase ? 'minor' : 'not_formed',
      alternativeReagentId: substrate.cation.degree === 1 ? 'kotbu' : 'naoet_etoh_heat',
    }),
  ];
}

function findAmideTraps(context: TransformContext, attack: Attack): TrapCandidate[] {
  const { smiles } = getSpecies(context.reagent, 'nucleophile');
  const acids = isAmine(context) ? filterGroups(context.groups, 'carboxylicAcid') : [];
  return acids.map(({ atomIds: [carbonId, , oxygenId] }) => {
    const source = rewriteMolecule(context.molecule, {
      bonds: [[carbonId, oxygenId, 0]],
      substituents: [[carbonId, smiles]],
      discardedAtomIds: [oxygenId],
    });
    return buildTrap(TEXT.traps.amide, getAttackTextValues(attack), { source, occurrence: 'not_formed' });
  });
}

/** The right carbon with the wrong group on it. */
function findWrongGroupTraps({ reagent, predictWith }: TransformContext, attack: Attack): TrapCandidate[] {
  const nucleophile = getSpecies(reagent, 'nucleophile');
  const values = getAttackTextValues(attack);
  if (nucleophile.name === CYANIDE_VIA_NITROGEN.name) {
    const source = displace({ ...attack, nucleophile: CYANIDE_VIA_NITROGEN });
    return [buildTrap(TEXT.traps.isocyanide, values, { source, occurrence: 'minor' })];
  }
  if (!isAlkoxide(nucleophile) || attack.substrate.cation.degree > 1) return [];
  const details = { source: predictWith('naoh_h2o'), alternativeReagentId: 'naoh_h2o' };
  return [buildTrap(TEXT.traps.alcohol, values, { ...details, occurrence: 'not_formed' })];
}

export function substituteHalide(context: TransformContext, substrate: Substrate, cause: Sn2Cause): ReactedResult {
  const nucleophile = getSpecies(context.reagent, 'nucleophile');
  const attack = { start: new Mechanism(context.molecule), substrate, nucleophile };
  const mechanism = runSn2(context, attack);
  return {
    status: 'reacted',
    reactionId: isAmine(context) ? 'halide_amination' : 'sn2',
    mechanisms: [mechanism],
    claimedGroups: findSaltFormingAcids(context, substrate),
    explain: () => {
      const values = getAttackTextValues(attack);
      const figure = buildSubstrateFigure(substrate);
      return {
        summary: fillText(TEXT.sn2[cause].summary, values),
        factors: [
          buildFactor(TEXT.sn2[cause], values, figure),
          ...explainInversion(attack, mechanism),
          ...(isAmine(context) ? [buildFactor(TEXT.monoalkylation, values, figure)] : []),
        ],
        labelIds: ['sn2', ...getInversionLabelIds(substrate)],
      };
    },
    findTraps: () => [
      ...findAmideTraps(context, attack),
      ...findRetentionTraps(attack, mechanism),
      ...findAlkeneTraps(context, attack),
      ...findCationTraps(attack),
      ...findWrongGroupTraps(context, attack),
      ...findReplacedHydrogenTraps(attack),
    ],
  };
}
