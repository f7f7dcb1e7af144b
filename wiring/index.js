import marquee from './marquee';
import scoreboard from './scoreboard';
import clock from './clock';
import effects from './effects';
import pro from './pro';
import patterns from './patterns';
import exporting from './exporting';
import links from './links';

export const FEATURES = [marquee, scoreboard, clock, effects, pro, patterns, exporting, links];
