import { fireEvent, screen } from 'expo-router/testing-library';

import { drawSmiles } from '../../dev/scenarios/scenario';
import { renderApp } from '../support/renderApp';

const findButton = (name) => screen.findByRole('button', { name });

async function addReagent(user, query, label) {
  await user.paste(await screen.findByLabelText('Search reagents'), query);
  await user.press(await findButton(label));
}

async function predictFromTemplate(templateName, query, reagentLabel) {
  const app = await renderApp({ route: '/editor' });
  await app.user.press(await findButton('Templates'));
  await app.user.paste(await screen.findByLabelText('Search templates'), templateName);
  await app.user.press(await findButton(new RegExp(`^${templateName}$`, 'i')));
  await app.user.press(await findButton('Next'));
  await addReagent(app.user, query, reagentLabel);
  await app.user.press(await findButton('Predict'));
  return app;
}

const renderResult = (predictionId, scenario = 'results') =>
  renderApp({ route: `/result?predictionId=${predictionId}`, scenario });

test('acceptance 2: a tertiary bromide with hot ethoxide gives the Zaitsev alkene, with the Hofmann alkene as a trap', async () => {
  await predictFromTemplate('2-bromo-2-methylbutane', 'naoet heat', 'NaOEt/EtOH, heat');
  expect(await screen.findByText('The Hofmann alkene')).toBeOnTheScreen();
  const alkeneNames = screen.getAllByRole('img', { name: /^C₅H₁₀/ }).map((image) => image.props['aria-label']);
  expect([alkeneNames[0], alkeneNames.at(-1)]).toEqual([
    'C₅H₁₀, trisubstituted alkene; 4-carbon chain, methyl at 2, double bond from 2 to 3',
    'C₅H₁₀, disubstituted alkene; 4-carbon chain, double bond from 1 to 2, methyl at 2',
  ]);
  expect(screen.getByRole('button', { name: 'Zaitsev' })).toBeOnTheScreen();
});

test('acceptance 3: propene with HBr and peroxides gives 1-bromopropane, with 2-bromopropane as a trap', async () => {
  await predictFromTemplate('propene', 'hbr peroxides', 'HBr, peroxides (ROOR)');
  await screen.findByText('Trap answers');
  const halideNames = screen.getAllByRole('img', { name: /^C₃H₇Br/ }).map((image) => image.props['aria-label']);
  expect(halideNames[0]).toBe('C₃H₇Br, primary alkyl halide; 3-carbon chain, bromo at 1');
  expect(halideNames).toContain('C₃H₇Br, secondary alkyl halide; 3-carbon chain, bromo at 2');
});

test('acceptance 5: benzene with H₂ and Pd/C shows the unsupported message and no product', async () => {
  await predictFromTemplate('benzene', 'h2 pd', 'H₂, Pd/C');
  expect(await screen.findByText('No supported reaction for this structure and reagent set')).toBeOnTheScreen();
  expect(screen.queryByText('Major product')).toBeNull();
});

test('Predict is disabled until a reagent is chosen', async () => {
  await renderApp({ route: '/reagents', scenario: 'reactant_drawn' });
  expect(await findButton('Predict')).toBeDisabled();
});

test('a fourth reagent cannot be added', async () => {
  const { user } = await renderApp({ route: '/reagents', scenario: 'reagents_full' });
  await user.paste(await screen.findByLabelText('Search reagents'), 'jones');
  expect(await findButton(/Jones/)).toBeDisabled();
});

test('removing a step keeps the others in order', async () => {
  const { user, database } = await renderApp({ route: '/reagents', scenario: 'reagents_full' });
  await user.press(await findButton(/^Remove step 2/));
  expect(database.draft.get().reagentIds).toEqual(['kotbu', 'pcc']);
});

test('Reagents without a drawing leads to the editor', async () => {
  const { user } = await renderApp({ route: '/reagents' });
  await user.press(await findButton('Open the editor'));
  expect(screen).toHavePathname('/editor');
});

test('a label opens its definition', async () => {
  const { user } = await renderResult('e2');
  await user.press(await findButton('Zaitsev'));
  expect(await screen.findByText(/gives the more substituted alkene/)).toBeOnTheScreen();
});

test('"Wins with" opens the prediction in which the trap is the major product', async () => {
  const { user } = await renderResult('e2');
  await user.press(await findButton(/Wins with KOt-Bu/));
  expect(await findButton('Hofmann')).toBeOnTheScreen();
});

test('a double tap on "Wins with" opens one prediction', async () => {
  const { database } = await renderResult('e2');
  const button = await findButton(/Wins with KOt-Bu/);
  const initialCount = database.predictions.getAll().length;
  fireEvent.press(button);
  fireEvent.press(button);
  expect(database.predictions.getAll()).toHaveLength(initialCount + 1);
});

test('clearing a predicted drawing starts a problem without its reagents', async () => {
  const { user, database } = await predictFromTemplate('propene', 'hbr', 'HBr');
  await screen.findByText('Major product');
  await user.press(await findButton('Back'));
  await user.press(await findButton('Back'));
  await user.press(await findButton('Clear drawing'));
  expect(database.draft.get().reagentIds).toEqual([]);
});

test('a step without a product is pointed out before Predict', async () => {
  const { user } = await renderApp({ route: '/reagents', scenario: 'reactant_drawn' });
  await addReagent(user, 'lindlar', /Lindlar/);
  expect(screen.getByText('No product so far. Tap Predict to see why.')).toBeOnTheScreen();
});

test('"I picked this" stores the reaction in box 0, due tomorrow', async () => {
  const { user, database } = await renderResult('e2');
  await user.press((await screen.findAllByRole('button', { name: /I picked this/ }))[0]);
  expect(database.drillItems.getAll()).toMatchObject([{ reactionId: 'e2_zaitsev', box: 0, dueDate: '2027-03-02' }]);
  expect(screen.getByText('Added to your drill for tomorrow')).toBeOnTheScreen();
});

test('a failed write is reported and the result stays on screen', async () => {
  const { user } = await renderResult('e2', 'results_storage_full');
  await user.press((await screen.findAllByRole('button', { name: /I picked this/ }))[0]);
  expect(await screen.findByText(/Couldn’t save your latest changes/)).toBeOnTheScreen();
  expect(screen.getByText('Major product')).toBeOnTheScreen();
});

test('each step of a sequence has its own explanation', async () => {
  const { user } = await renderResult('sequence');
  await user.press(await screen.findByRole('tab', { name: /^Step 1/ }));
  expect(await screen.findByText('Product of this step')).toBeOnTheScreen();
  expect(screen.getAllByRole('img', { name: /acetylide/ })).not.toHaveLength(0);
});

test('a byproduct is drawn below the major product', async () => {
  await renderResult('byproduct');
  expect(await screen.findByRole('button', { name: /^Also released/ })).toContainElement(
    screen.getAllByRole('img', { name: /^C₂H₄O₂, carboxylic acid/ })[0],
  );
});

test('an unsupported later step is named', async () => {
  await renderResult('unsupportedStep');
  expect(await screen.findByText(/stops at step 2, mCPBA/)).toBeOnTheScreen();
});

test('a stale prediction id offers a way back', async () => {
  await renderResult('deleted');
  expect(await findButton('Go to Home')).toBeOnTheScreen();
});

test('a render error shows the recovery screen', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const seed = (database, now) =>
    database.predictions.put({
      id: 'broken',
      reactant: drawSmiles('CCO'),
      reagentIds: ['phlogiston'],
      status: 'matched',
      saved: false,
      createdAt: now.toISOString(),
    });
  await renderResult('broken', { seed });
  expect(await screen.findByText('Something went wrong.')).toBeOnTheScreen();
});
