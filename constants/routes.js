export const ROUTES = {
  tabs: 'Tabs',
  marquee: 'Marquee',
  scoreboard: 'Scoreboard',
  clock: 'Clock',
  effects: 'Effects',
  settings: 'Settings',

  signEditor: 'SignEditor',
  signDisplay: 'SignDisplay',
  templates: 'Templates',
  patterns: 'Patterns',
  dotEditor: 'DotEditor',
  export: 'Export',

  liveMatch: 'LiveMatch',
  courtside: 'Courtside',
  matchStatistics: 'MatchStatistics',
  matchSummary: 'MatchSummary',
  results: 'Results',

  clockDisplay: 'ClockDisplay',
  effectDisplay: 'EffectDisplay',

  pro: 'Pro',
  terms: 'Terms',
  privacy: 'Privacy',
  licenses: 'Licenses'
};
