import account from './account.json';
import ar from './ar.json';
import auth from './auth.json';
import bookings from './bookings.json';
import common from './common.json';
import dining from './dining.json';
import errors from './errors.json';
import explore from './explore.json';
import favourites from './favourites.json';
import forecast from './forecast.json';
import home from './home.json';
import hotels from './hotels.json';
import itinerary from './itinerary.json';
import map from './map.json';
import party from './party.json';
import poi from './poi.json';
import reminders from './reminders.json';
import tickets from './tickets.json';
import transport from './transport.json';

export const es = {
  account,
  ar,
  auth,
  bookings,
  common,
  dining,
  errors,
  explore,
  favourites,
  forecast,
  home,
  hotels,
  itinerary,
  map,
  party,
  poi,
  reminders,
  tickets,
  transport,
};
