import { readDrawing } from '../services/depiction/readDrawing';
import { normalizeDrawing } from '../services/editor/drawingGraph';
import { drawTemplate, searchTemplates } from '../services/editor/templates';
import { validateDrawing } from '../services/editor/validateDrawing';
import { readDrawnCipLetters } from '../dev/predict/rdkit';
import { expectMolecule } from '../tests/support/editorStrokes';
import templateGroups from './templates.json';
import { templateGroupsSchema } from './templatesSchema';

const GROUPS = templateGroupsSchema.parse(templateGroups);
const TEMPLATES = GROUPS.flatMap(({ templates }) => templates);

test('there are at least 50 templates with distinct names', () => {
  expect(new Set(TEMPLATES.map(({ name }) => name)).size).toBe(TEMPLATES.length);
  expect(TEMPLATES.length).toBeGreaterThanOrEqual(50);
});

test('the five specified groups come first', () => {
  expect(GROUPS.slice(0, 5).map(({ name }) => name)).toEqual([
    'Alkyl halides',
    'Alkenes',
    'Alcohols',
    'Carbonyls',
    'Benzenes',
  ]);
});

test.each(TEMPLATES)('$name loads as a valid drawing of its molecule', (template) => {
  const drawing = normalizeDrawing(drawTemplate(template));
  expect(validateDrawing(drawing)).toEqual([]);
  expectMolecule(drawing, template.smiles);
});

test.each(TEMPLATES.filter(({ name }) => /^\([RSEZ]\)/.test(name)))(
  'RDKit confirms the descriptor of $name',
  (template) => {
    expect([...readDrawnCipLetters(readDrawing(drawTemplate(template))).values()]).toEqual([template.name[1]]);
  },
);

test.each([
  ['trans-1-Bromo-2-methylcyclohexane', ['dash', 'wedge']],
  ['cis-1-Bromo-2-methylcyclohexane', [expect.any(String)]],
])('%s has its substituents on the named faces', (name, expectedStyles) => {
  const { bonds } = drawTemplate(searchTemplates(name)[0]);
  const styles = new Set(bonds.map(({ stereo }) => stereo).filter((stereo) => stereo !== 'none'));
  expect([...styles].sort()).toEqual(expectedStyles);
});

test.each([
  ['benzene', 'Benzene'],
  ['2 bromo 2 methylbutane', '2-Bromo-2-methylbutane'],
  ['isopropanol', '2-Propanol'],
  ['trans-2-butene', '(E)-2-Butene'],
])('a search for "%s" finds %s first', (query, expectedName) => {
  expect(searchTemplates(query)[0].name).toBe(expectedName);
});
