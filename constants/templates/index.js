import concert from './concert.json';
import confession from './confession.json';
import holiday from './holiday.json';
import party from './party.json';
import sports from './sports.json';
import store from './store.json';

/** The bundled templates, in the order of the category chips. */
export const TEMPLATES_BY_CATEGORY = { concert, sports, party, store, confession, holiday };
