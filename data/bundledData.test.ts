import { readdirSync, readFileSync } from 'node:fs';

import { TRANSFORMS_BY_ID } from '../services/prediction/transforms';
import { findMissingGlyphs } from '../tests/support/fontCoverage';
import { GLOSSARY } from './glossary';
import { REACTIONS } from './reactions';
import { REAGENTS } from './reagents';
import { REACTION_TYPES } from './reactionTypes';
import { glossaryEntrySchema, reagentSchema, stepTemplateSchema } from './schemas';

const jsonPaths = readdirSync(__dirname, { recursive: true }).filter((path) => path.endsWith('.json'));
const readText = (path) => readFileSync(`${__dirname}/${path}`, 'utf8');
const readEntries = (directory) =>
  jsonPaths.filter((path) => path.startsWith(directory)).flatMap((path) => Object.entries(JSON.parse(readText(path))));
const findDuplicates = (ids) => ids.filter((id, index) => ids.indexOf(id) !== index);

test.each(REAGENTS)('reagent $id matches its schema', (reagent) => {
  expect(reagentSchema.safeParse(reagent).error).toBeUndefined();
});

test.each(readEntries('steps/'))('step template %s matches its schema', (_name, template) => {
  expect(stepTemplateSchema.safeParse(template).error).toBeUndefined();
});

test.each(Object.entries(GLOSSARY))('label %s has a two-sentence definition', (_labelId, entry) => {
  expect(glossaryEntrySchema.parse(entry).definition.match(/[.?!](\s|$)/g)).toHaveLength(2);
});

test.each(jsonPaths)('the font has every glyph of %s', (path) => {
  expect(findMissingGlyphs(readText(path))).toEqual([]);
});

test('the catalog has 110 reagents', () => {
  expect(new Set(REAGENTS.map(({ id }) => id)).size).toBe(110);
});

test('no reaction id repeats', () => {
  expect(findDuplicates(REACTIONS.map(({ id }) => id))).toEqual([]);
});

test('no label id repeats', () => {
  expect(findDuplicates(readEntries('glossary/').map(([labelId]) => labelId))).toEqual([]);
});

test('the reactions use exactly the reagents of the catalog', () => {
  expect(new Set(REACTIONS.flatMap(({ reagentIds }) => reagentIds))).toEqual(new Set(REAGENTS.map(({ id }) => id)));
});

test('the reactions use exactly the registered transforms', () => {
  expect(new Set(REACTIONS.map(({ productTransform }) => productTransform))).toEqual(
    new Set(Object.keys(TRANSFORMS_BY_ID)),
  );
});

test.each(REACTION_TYPES)('exactly two %s reactions are free', (type) => {
  expect(REACTIONS.filter((reaction) => reaction.type === type && reaction.free)).toHaveLength(2);
});
