import accounts from './accounts.json';
import buddies from './buddies.json';
import businesses from './businesses.json';
import chat from './chat.json';
import common from './common.json';
import feed from './feed.json';
import logbook from './logbook.json';
import map from './map.json';
import market from './market.json';
import moderation from './moderation.json';
import sites from './sites.json';
import species from './species.json';

const AREAS = [common, accounts, buddies, businesses, chat, feed, logbook, map, market, moderation, sites, species];

/** Each area's file has its own top-level keys, and adds its codes to `errors` and `validation`. */
export const ENGLISH_TEXT = {
  ...common,
  ...accounts,
  ...buddies,
  ...businesses,
  ...chat,
  ...feed,
  ...logbook,
  ...map,
  ...market,
  ...moderation,
  ...sites,
  ...species,
  errors: Object.assign({}, ...AREAS.map((area) => area.errors)) as typeof common.errors,
  validation: Object.assign({}, ...AREAS.map((area) => area.validation)) as typeof common.validation,
};
