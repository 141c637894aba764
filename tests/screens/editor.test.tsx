import { screen } from 'expo-router/testing-library';
import { Circle } from 'react-native-svg';

import { LIGHT_COLORS } from '../../components/theme/colors';
import { renderEditor } from '../support/editorScreen';
import {
  BROMOMETHYLBUTANE_TOUCHES,
  FIVE_BOND_CARBON_TOUCHES,
  PROPENE_TOUCHES,
  TAP_CANVAS,
} from '../support/editorTouches';

type User = Awaited<ReturnType<typeof renderEditor>>['user'];

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

async function predictWith(user: User, reagentLabel: string) {
  await user.press(getButton('Next'));
  await user.paste(await screen.findByLabelText('Search reagents'), reagentLabel);
  await user.press(screen.getAllByRole('button', { name: new RegExp(`^${reagentLabel}`) })[0]);
  await user.press(getButton('Predict'));
  await screen.findByText('Major product');
  await screen.findAllByText('Trap');
}

/** Result shows the reactant, the major product, the figures of the explanation, and then the traps. */
function getPictureNames(formula: string): string[] {
  return screen.getAllByRole('img', { name: new RegExp(`^${formula},`) }).map(({ props }) => props['aria-label']);
}

async function loadTemplate(user: User, name: string) {
  await user.press(getButton('Templates'));
  await user.paste(screen.getByLabelText('Search templates'), name);
  await user.press(getButton(name));
}

test('acceptance 2: drawn 2-bromo-2-methylbutane with hot ethoxide gives the Zaitsev alkene', async () => {
  const { user, drawTouches } = await renderEditor();
  await drawTouches(BROMOMETHYLBUTANE_TOUCHES);
  await predictWith(user, 'NaOEt/EtOH, heat');
  expect(getPictureNames('C₅H₁₀').at(0)).toContain('trisubstituted alkene');
  expect(getPictureNames('C₅H₁₀').at(-1)).toContain('disubstituted alkene');
  expect(screen.getAllByText('Zaitsev')[0]).toBeOnTheScreen();
});

test('acceptance 3: drawn propene with HBr and peroxides gives 1-bromopropane', async () => {
  const { user, drawTouches } = await renderEditor();
  await drawTouches(PROPENE_TOUCHES);
  await predictWith(user, 'HBr, peroxides');
  expect(getPictureNames('C₃H₇Br').at(0)).toContain('primary alkyl halide');
  expect(getPictureNames('C₃H₇Br').at(-1)).toContain('secondary alkyl halide');
});

test('acceptance 4: a carbon with 5 bonds turns red and disables Next', async () => {
  const { drawTouches } = await renderEditor();
  await drawTouches(FIVE_BOND_CARBON_TOUCHES);
  const circles = screen.getByRole('img', { name: 'Drawing canvas' }).findAllByType(Circle);
  expect(circles.map(({ props }) => props.stroke)).toEqual([LIGHT_COLORS.error]);
  expect(screen.getByText('This carbon has 5 bonds, but its limit is 4. Remove a bond.')).toBeOnTheScreen();
  expect(getButton('Next')).toBeDisabled();
});

test('an empty canvas disables Next without showing an error', async () => {
  await renderEditor();
  expect(getButton('Next')).toBeDisabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a drag is one step for Undo and Redo', async () => {
  const { user, drawTouches } = await renderEditor();
  await drawTouches([TAP_CANVAS, 'Oxygen', { drag: 1, by: { x: 1, y: 0.5 } }]);
  await user.press(getButton('Undo'));
  expect(screen.getByText('C₂H₆')).toBeOnTheScreen();
  await user.press(getButton('Redo'));
  expect(screen.getByText('C₂H₆O')).toBeOnTheScreen();
});

test('the E label appears as the double bond is drawn', async () => {
  const { drawTouches } = await renderEditor();
  await drawTouches([...PROPENE_TOUCHES, 'Single bond', { tap: 2 }]);
  expect(await screen.findByRole('img', { name: /C₄H₈.*, E$/ })).toBeOnTheScreen();
});

test('a rarer ring size is chosen from More rings', async () => {
  const { user, drawTouches } = await renderEditor();
  await user.press(getButton('More rings'));
  await drawTouches(['7-membered ring', TAP_CANVAS]);
  expect(screen.getByText('C₇H₁₄')).toBeOnTheScreen();
});

test('loading a template can be undone', async () => {
  const { user } = await renderEditor({ scenario: 'editor_drawing' });
  await loadTemplate(user, 'Benzene');
  expect(screen.getByText('C₆H₆')).toBeOnTheScreen();
  await user.press(getButton('Undo'));
  expect(screen.getByText('C₅H₁₁Br')).toBeOnTheScreen();
});

test('a group filter lists only its templates', async () => {
  const { user } = await renderEditor();
  await user.press(getButton('Templates'));
  await user.press(screen.getByRole('radio', { name: 'Alkenes' }));
  expect(getButton('Propene')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Bromoethane' })).toBeNull();
});

test('clearing the drawing can be undone', async () => {
  const { user } = await renderEditor({ scenario: 'editor_drawing' });
  await user.press(getButton('Clear drawing'));
  expect(screen.getByText('Tap anywhere to start')).toBeOnTheScreen();
  await user.press(getButton('Undo'));
  expect(screen.getByText('C₅H₁₁Br')).toBeOnTheScreen();
});

test('clearing the drawing selects the single bond tool', async () => {
  const { user, drawTouches } = await renderEditor({ scenario: 'editor_drawing' });
  await drawTouches(['Erase']);
  await user.press(getButton('Clear drawing'));
  expect(screen.getByRole('radio', { name: 'Single bond' })).toBeChecked();
});

test('the drawing survives a restart', async () => {
  const { drawTouches, database, storage } = await renderEditor();
  await drawTouches(PROPENE_TOUCHES);
  await database.storage.flush();
  screen.unmount();
  await renderEditor({ storage });
  expect(screen.getByText('C₃H₆')).toBeOnTheScreen();
});

test('a preset reagent is named and kept for the next screen', async () => {
  const { user, database } = await renderEditor({ scenario: 'editor_stereo' });
  expect(screen.getByText(/^for HBr, peroxides/)).toBeOnTheScreen();
  await loadTemplate(user, 'Propene');
  await user.press(getButton('Next'));
  expect(screen).toHavePathname('/reagents');
  expect(database.draft.get().reagentIds).toEqual(['hbr_peroxide']);
});
