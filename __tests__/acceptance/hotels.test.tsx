import { fireEvent, screen } from '@testing-library/react-native';

import { createRoomType } from '../support/booking-factories';
import { createHotel } from '../support/factories';
import { renderApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';
import { pressButton } from '../support/ticket-steps';

test('check 12: a check-out before the check-in shows an error and blocks the search', async () => {
  stubResort({ hotels: [createHotel({ roomTypes: [createRoomType()] })] });
  await renderApp('hotels/hotel-laguna');
  await pressButton('Choose dates');

  fireEvent.press(screen.getByTestId('calendar-day-2027-07-20'));
  fireEvent.press(screen.getByTestId('calendar-day-2027-07-18'));

  expect(screen.getByText('Check-out must be after check-in.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Search rooms' })).toBeDisabled();
});
