import { subDays } from 'date-fns/subDays';

import { type Database, MAX_SAVED_ITEM_COUNT } from '../../database/openDatabase';
import type { Drawing } from '../../database/schemas';
import { growBond } from '../../services/editor/bondEdits';
import { getDrawnAtom, normalizeDrawing } from '../../services/editor/drawingGraph';
import { SINGLE_BOND } from '../../services/editor/tools';
import { saveStructure } from '../../services/saved/savedItems';
import { drawSmiles, type Scenario } from './scenario';

const CHOLESTEROL = 'CC(C)CCC[C@@H](C)[C@H]1CC[C@H]2[C@@H]3CC=C4C[C@@H](O)CC[C@]4(C)[C@H]3CC[C@]12C';

const SAVED_STRUCTURES = [
  { name: 'Problem set 4, question 2', smiles: 'CCC(C)(C)Br' },
  { name: 'The anti-periplanar one from lecture that I keep missing', smiles: 'C[C@@H]1CCCC[C@H]1Br' },
  { name: 'Холестерин', smiles: CHOLESTEROL },
  { name: 'Nitrobenzene', smiles: '[O-][N+](=O)c1ccccc1' },
];
const SAVED_PREDICTIONS = [
  { name: 'Zaitsev example', smiles: 'CCC(C)(C)Br', reagentIds: ['naoet_etoh_heat'] },
  { name: 'Peroxide effect', smiles: 'CC=C', reagentIds: ['hbr_peroxide'] },
];

function createDraftScenario(getDrawing: () => Drawing, reagentIds: string[] = []): Scenario {
  return { isPro: true, seed: ({ draft }) => draft.set({ drawing: normalizeDrawing(getDrawing()), reagentIds }) };
}

function drawFiveBondCarbon(): Drawing {
  const drawing = drawSmiles('C(C)(C)(CC)Br');
  return growBond(drawing, getDrawnAtom(drawing, 0), { bond: SINGLE_BOND, element: 'C' });
}

function seedSavedItems(database: Database, now: Date): void {
  SAVED_STRUCTURES.forEach(({ name, smiles }, index) =>
    saveStructure(database, drawSmiles(smiles), { id: `structure-${index}`, name, now: subDays(now, 2 * index) }),
  );
  SAVED_PREDICTIONS.forEach(({ name, smiles, reagentIds }, index) =>
    database.predictions.put({
      id: `prediction-${index}`,
      name,
      reactant: drawSmiles(smiles),
      reagentIds,
      status: 'matched',
      saved: true,
      createdAt: subDays(now, 2 * index + 1).toISOString(),
    }),
  );
}

function seedFullSavedList(database: Database, now: Date): void {
  const drawing = drawSmiles('CCO');
  database.draft.update({ drawing });
  for (let index = 0; index < MAX_SAVED_ITEM_COUNT; index++) {
    saveStructure(database, drawing, { id: `structure-${index}`, name: `Ethanol ${index + 1}`, now });
  }
}

export const EDITOR_SCENARIOS: Record<string, Scenario> = {
  editor_drawing: createDraftScenario(() => drawSmiles('CCC(C)(C)Br')),
  editor_stereo: createDraftScenario(() => drawSmiles('C/C=C/[C@@H]1CCCC[C@H]1O'), ['hbr_peroxide']),
  editor_invalid: createDraftScenario(drawFiveBondCarbon),
  editor_large: createDraftScenario(() => drawSmiles(CHOLESTEROL)),
  saved_items: { isPro: true, seed: seedSavedItems },
  saved_full: { isPro: true, seed: seedFullSavedList },
};
