import type { Species } from '../../../../data/schemas';
import STEPS from '../../../../data/steps/carbonyl.json';
import TEXT from '../../../../data/text/carbonylAcyl.json';
import { getHydrogenIds, type Molecule } from '../../../chemistry/molecule';
import { type Rewrite, rewriteMolecule } from '../../../chemistry/rewriteMolecule';
import { deprotonate } from '../../mechanism/protonTransfers';
import { getEnolizableIds } from '../../selectivity/acidity';
import type { Transform, TrapCandidate } from '../../types';
import { attackElectrophile, getAtomName } from './additionSteps';
import {
  buildExplanation,
  buildIntermediateFactor,
  buildSiteTrap,
  type SiteReaction,
  sortSites,
  startReaction,
  UNSUPPORTED,
} from './siteReaction';

const THIONYL_CHLORIDE = 'S(Cl)(Cl)=O';
const PYRIDINE: Species = { smiles: 'n1ccccc1', name: 'pyridine' };

/** Turns the carbonyl oxygen into a chlorosulfite, which leaves as SO₂ and chloride. */
function replaceCarbonylOxygen({ mechanism, site }: SiteReaction): void {
  const [carbon, oxygen, donor] = site.atomIds;
  const [sulfur, firstChlorine, secondChlorine] = mechanism.addSpecies(THIONYL_CHLORIDE);
  const roles = { carbon, oxygen, donor, sulfur };
  const values = { donor: getAtomName(mechanism.molecule, donor) };
  mechanism.applyStep(STEPS.chlorosulfiteFormation, { ...roles, chlorine: firstChlorine }, values);
  if (site.kind === 'amide') deprotonate(mechanism, donor, { base: PYRIDINE, site: 'the iminium nitrogen' });
  else
    attackElectrophile(
      mechanism,
      { atomId: firstChlorine, name: 'chloride' },
      { atomIds: [carbon, donor], name: 'activated C=O' },
    );
  mechanism.applyStep(STEPS.chlorosulfiteLoss, { ...roles, chlorine: secondChlorine }, values);
  deprotonate(mechanism, donor, {
    base: PYRIDINE,
    site: site.kind === 'amide' ? 'the nitrile nitrogen' : 'the carbonyl oxygen',
  });
}

function findThionylChlorideTraps(reaction: SiteReaction): TrapCandidate[] {
  const { context, site } = reaction;
  const { molecule } = context;
  const [carbonId, oxygenId, donorId] = site.atomIds;
  const rewrite = (edit: Rewrite): Molecule[] => rewriteMolecule(molecule, edit);
  if (site.kind === 'amide') {
    return [
      buildSiteTrap(
        TEXT.traps.amideToChloride,
        reaction,
        rewrite({ bonds: [[carbonId, donorId, 0]], substituents: [[carbonId, 'Cl']], discardedAtomIds: [donorId] }),
      ),
      buildSiteTrap(TEXT.traps.amideToAmine, reaction, 'lialh4'),
    ];
  }
  const alkylChlorides = rewrite({
    bonds: [
      [carbonId, oxygenId, 0],
      [carbonId, donorId, 0],
    ],
    substituents: [[carbonId, 'Cl']],
    discardedAtomIds: [oxygenId, donorId],
  });
  return [
    buildSiteTrap(TEXT.traps.alkylChloride, reaction, alkylChlorides),
    buildSiteTrap(
      TEXT.traps.alphaChloride,
      reaction,
      getEnolizableIds(molecule, carbonId).flatMap((alphaId) => rewrite({ substituents: [[alphaId, 'Cl']] })),
    ),
    buildSiteTrap(TEXT.traps.chlorineOnOxygen, reaction, rewrite({ substituents: [[donorId, 'Cl']] })),
  ];
}

/** Converts a carboxylic acid to its chloride and a primary amide to a nitrile. */
export const applyThionylChloride: Transform = (context) => {
  const [site] = sortSites(context);
  const isAmide = site.kind === 'amide';
  if (isAmide && getHydrogenIds(context.molecule, site.atomIds[2]).length < 2) return UNSUPPORTED;
  // Formyl chloride decomposes to CO and HCl.
  if (!isAmide && getHydrogenIds(context.molecule, site.atomIds[0]).length > 0) return UNSUPPORTED;
  const reaction = startReaction(context, site);
  replaceCarbonylOxygen(reaction);
  const text = isAmide ? TEXT.dehydration : TEXT.acidChloride;
  return {
    status: 'reacted',
    reactionId: isAmide ? 'amide_dehydration' : 'acid_chloride_formation',
    mechanisms: [reaction.mechanism],
    extent: 'everyGroup',
    explain: () =>
      buildExplanation(reaction, {
        summary: text.summary,
        labelIds: [isAmide ? 'amideDehydration' : 'acylSubstitution'],
        factors: [buildIntermediateFactor(text.factor, reaction, 0)],
      }),
    findTraps: () => findThionylChlorideTraps(reaction),
  };
};
