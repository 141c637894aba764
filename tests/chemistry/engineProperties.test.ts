import * as fc from 'fast-check';

import { REAGENTS } from '../../data/reagents';
import { presentProblem } from '../../dev/predict/predictCase';
import { readDrawnCipLetters, readDrawnSmiles } from '../../dev/predict/rdkit';
import { getCipLabels } from '../../services/chemistry/cipLabels';
import { isCompatibleMolecule, isSameMoleculeSet } from '../../services/chemistry/isomorphism';
import { getNeighborIds, hasAtom } from '../../services/chemistry/molecule';
import { parseSmiles } from '../../services/chemistry/openChemLib';
import { getConfiguredCenterIds, getMirrorImage, isClockwise } from '../../services/chemistry/stereo';
import { drawMolecule, positionMolecule } from '../../services/depiction/depictMolecule';
import { readDrawing } from '../../services/depiction/readDrawing';
import { predictReaction } from '../../services/prediction/predictReaction';
import { predictProducts } from '../../services/prediction/runReagent';
import { scrambleDrawing, swapKekuleForm } from '../support/drawingTransforms';
import { findPropertyViolations } from '../support/engineProperties';
import { smilesArbitrary } from '../support/moleculeGenerator';
import { TEXTBOOK_CASES } from '../support/textbookCases';

const SEED = 20270111;
const SWEEP_MOLECULE_COUNT = 240;

const sweepSmiles = fc.sample(
  fc.uniqueArray(smilesArbitrary, { minLength: SWEEP_MOLECULE_COUNT, maxLength: SWEEP_MOLECULE_COUNT }),
  { seed: SEED, numRuns: 1 },
)[0];
const sweep = sweepSmiles.map((smiles) => ({ smiles, molecule: parseSmiles(smiles) }));

const getProducts = (molecule, reagentId) => predictProducts([molecule], { reagentId, isWorkup: false }) ?? [];

/** Returns the SMILES of each sweep molecule that `isValid` rejects. */
const findFailures = (isValid) =>
  sweep.filter(({ molecule, smiles }) => !isValid(molecule, smiles)).map(({ smiles }) => smiles);

describe.each(REAGENTS.map(({ id }) => id))('%s over the sweep', (reagentId) => {
  test('steps conserve atoms and charge, keep legal valences and end in the product; traps and text are well formed', () => {
    expect(
      sweep.flatMap(({ smiles, molecule }) =>
        findPropertyViolations(molecule, [reagentId]).map((violation) => `${smiles}: ${violation}`),
      ),
    ).toEqual([]);
  });

  test('the mirror-image reactant gives the mirror-image product', () => {
    expect(
      findFailures((molecule) =>
        isSameMoleculeSet(
          getProducts(getMirrorImage(molecule), reagentId),
          getProducts(molecule, reagentId).map(getMirrorImage),
        ),
      ),
    ).toEqual([]);
  });

  test('a stereocenter that no step touches keeps its geometry', () => {
    const keepsGeometry = (molecule) => {
      const result = predictReaction(molecule, [reagentId]);
      if (result.status !== 'matched') return true;
      const [{ steps, products }] = result.stages;
      // A true tie has several mechanisms, and only the first is shown.
      const [product] = products;
      const untouchedIds = getConfiguredCenterIds(molecule).filter(
        (id) => hasAtom(product, id) && !steps.some((step) => step.atomIds.includes(id)),
      );
      return untouchedIds.every((id) => {
        const neighborIds = getNeighborIds(molecule, id);
        return [undefined, isClockwise(molecule, id, neighborIds)].includes(isClockwise(product, id, neighborIds));
      });
    };
    expect(findFailures(keepsGeometry)).toEqual([]);
  });

  test('RDKit reads the same stereoisomer and the same CIP letters from each drawn product', () => {
    const agreesWithRdkit = (molecule, smiles) =>
      getProducts(molecule, reagentId).length === 0 ||
      presentProblem({ reactant: smiles, reagentIds: [reagentId] }).stages[0].products.every((product) => {
        const rdkitLetters = readDrawnCipLetters(product);
        const hasSameLetters = getCipLabels(product.molecule).every(
          ({ atomIds, text }) => rdkitLetters.get(atomIds.join()) === text,
        );
        return hasSameLetters && isCompatibleMolecule(parseSmiles(readDrawnSmiles(product)), product.molecule);
      });
    expect(findFailures(agreesWithRdkit)).toEqual([]);
  });
});

function describeOutcome(drawing, reagentIds) {
  const result = predictReaction(readDrawing(drawing).molecule, reagentIds);
  return result.status === 'matched' ? result.stages.at(-1).products : [];
}

test('renumbering atoms and rotating the drawing changes no textbook product', () => {
  const changedCases = TEXTBOOK_CASES.filter(({ reactant, reagentIds }, index) => {
    const drawing = drawMolecule(positionMolecule(parseSmiles(reactant)));
    return !isSameMoleculeSet(
      describeOutcome(drawing, reagentIds),
      describeOutcome(scrambleDrawing(drawing, index), reagentIds),
    );
  });
  expect(changedCases.map(({ id }) => id)).toEqual([]);
});

test('renumbering atoms, rotating the drawing and swapping the Kekulé form changes no product of any reagent', () => {
  const property = fc.property(smilesArbitrary, fc.nat(), (smiles, seed) => {
    const drawing = drawMolecule(positionMolecule(parseSmiles(smiles)));
    const [original, scrambled] = [drawing, scrambleDrawing(swapKekuleForm(drawing), seed)].map(
      (variant) => readDrawing(variant).molecule,
    );
    expect(
      REAGENTS.filter(({ id }) => !isSameMoleculeSet(getProducts(original, id), getProducts(scrambled, id))).map(
        ({ id }) => id,
      ),
    ).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 200 });
});
