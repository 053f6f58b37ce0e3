import { screen } from '@testing-library/react-native';

import type { Promotion } from '@/store/api/generated';

import { pressControl } from '../support/explore';
import { createHotel, createPark, createPoi, TODAY } from '../support/factories';
import { renderApp } from '../support/render-app';
import { stubResort } from '../support/stub-resort';

const RESTAURANT = createPoi({
  id: 'la-barca',
  name: 'La Barca',
  type: 'restaurant',
  tableService: true,
});

function createPromotion(fields: Partial<Promotion> = {}): Promotion {
  return {
    id: 'summer',
    title: 'Summer nights',
    body: 'Open until late.',
    imageUrl: '/photos/summer.webp',
    validFrom: '2027-07-01',
    validTo: '2027-08-31',
    targetType: 'none',
    targetId: null,
    ...fields,
  };
}

describe('Promotions', () => {
  it('shows the validity dates', async () => {
    stubResort({ promotions: [createPromotion()] });

    await renderApp('promotions');

    expect(screen.getByText('Valid 1 Jul – 31 Aug 2027')).toBeOnTheScreen();
  });

  it('lists a promotion through its last day and not after', async () => {
    stubResort({
      promotions: [
        createPromotion({ id: 'ended', validTo: '2027-07-09' }),
        createPromotion({ id: 'last-day', validTo: TODAY }),
      ],
    });

    await renderApp('promotions');

    expect(screen.getByTestId(/^promotion-/)).toHaveProp('testID', 'promotion-last-day');
  });

  it('opens the booking form of the restaurant that a promotion targets', async () => {
    stubResort({
      pois: [RESTAURANT],
      promotions: [createPromotion({ targetType: 'restaurant', targetId: 'la-barca' })],
    });
    await renderApp('promotions');

    await pressControl('button', 'Book a table');

    expect(screen.getByRole('heading', { name: 'Book a table' })).toBeOnTheScreen();
  });

  it.each([
    [null, ['Marvento Park', 'Laguna']],
    ['laguna', ['Laguna']],
  ])('opens Tickets for the target %s with %j selected', async (targetId, expectedNames) => {
    stubResort({
      parks: [createPark(), createPark({ id: 'laguna', name: 'Laguna' })],
      promotions: [createPromotion({ targetType: 'ticket', targetId })],
    });
    await renderApp('promotions');

    await pressControl('button', 'Buy tickets');

    expect(screen.getAllByRole('checkbox', { checked: true })).toEqual(
      expectedNames.map((name) => screen.getByRole('checkbox', { name })),
    );
  });

  it('opens the hotel that a promotion targets', async () => {
    stubResort({
      hotels: [createHotel()],
      promotions: [createPromotion({ targetType: 'hotel', targetId: 'hotel-laguna' })],
    });
    await renderApp('promotions');

    await pressControl('button', 'See the hotel');

    expect(screen.getByText('Rooms around a lagoon.')).toBeOnTheScreen();
  });
});
