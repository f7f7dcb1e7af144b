const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const CLEAR_STALE_LINK = `    val historyFlag = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || historyFlag != 0) intent.setData(null)`;

/**
 * Android recreates an activity with the intent that first launched it, so reopening the app from
 * Recents would run that intent's link again.
 */
module.exports = function withoutLinkReplay(appConfig) {
  return withMainActivity(appConfig, (config) => {
    config.modResults.contents = CodeGenerator.mergeContents({
      src: config.modResults.contents,
      newSrc: CLEAR_STALE_LINK,
      tag: 'dotglow-link-replay',
      anchor: /override fun onCreate\(/,
      offset: 1,
      comment: '    //'
    }).contents;
    return config;
  });
};
