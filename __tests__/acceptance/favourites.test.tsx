import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

test('check 1: on a fresh install, Favourites asks the visitor to sign in', async () => {
  stubResort();
  await renderApp();

  fireEvent.press(screen.getByRole('button', { name: 'Favourites' }));

  expect(await screen.findByText('Sign in to save favourites')).toBeOnTheScreen();
});
