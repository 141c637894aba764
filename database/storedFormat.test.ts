import { findReaction } from '../data/reactions';
import { getCipLabels } from '../services/chemistry/cipLabels';
import { readDrawing } from '../services/depiction/readDrawing';
import { presentPrediction } from '../services/result/presentPrediction';
import STORED_TEXTS from '../tests/fixtures/storedFormatV1.json';
import { createMemoryStorage } from '../tests/support/memoryStorage';
import { openDatabase } from './openDatabase';

const openFixture = () => openDatabase(createMemoryStorage(STORED_TEXTS));

test('every record of format version 1 opens whole', async () => {
  const repositories = Object.values(await openFixture()).filter((member) => 'store' in member);
  const openedRecords = repositories.flatMap((repository) => repository.store.getState());
  const storedRecords = Object.values(STORED_TEXTS).map((text) => JSON.parse(text).record);
  expect(openedRecords).toEqual(expect.arrayContaining(storedRecords));
});

test('a structure of format version 1 keeps its stereochemistry', async () => {
  const { molecule } = readDrawing((await openFixture()).structures.find('structure-1'));
  expect(getCipLabels(molecule).map(({ text }) => text)).toEqual(['R']);
});

test('a saved prediction of format version 1 gives its reaction again', async () => {
  const { reactant, reagentIds } = (await openFixture()).predictions.find('prediction-1');
  expect(presentPrediction(readDrawing(reactant), reagentIds).stages[0].reactionIds).toEqual(['e2_zaitsev']);
});

test('a drill item of format version 1 names a reaction that exists', async () => {
  expect(findReaction((await openFixture()).drillItems.getAll()[0].reactionId)).toBeDefined();
});
