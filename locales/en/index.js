import clock from './clock.json';
import common from './common.json';
import effects from './effects.json';
import exportStrings from './export.json';
import links from './links.json';
import marquee from './marquee.json';
import patterns from './patterns.json';
import pro from './pro.json';
import scoreboard from './scoreboard.json';
import settings from './settings.json';

export default {
  clock,
  common,
  effects,
  export: exportStrings,
  links,
  marquee,
  patterns,
  pro,
  scoreboard,
  settings
};
