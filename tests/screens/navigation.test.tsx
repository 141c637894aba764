import { screen } from 'expo-router/testing-library';

import { renderApp } from '../support/renderApp';

test('an unknown link offers a way back to Home', async () => {
  const { user } = await renderApp({ route: '/nowhere' });
  await user.press(await screen.findByRole('button', { name: 'Go to Home' }));
  expect(screen).toHavePathname('/');
});
