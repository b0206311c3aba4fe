// Makes the Android activity's intent hold a file only when the user has just opened it.
const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const ADDITIONS = [
  {
    tag: 'forget-old-file',
    anchor: /super\.onCreate\(/,
    newSrc: `    // A restored activity is handed the intent that first started it.
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null`,
  },
  {
    tag: 'keep-new-file',
    anchor: /override fun onCreate\(/,
    newSrc: `  // React Native drops an intent that comes before JavaScript has started.
  override fun onNewIntent(intent: android.content.Intent) {
    super.onNewIntent(intent)
    setIntent(intent)
  }`,
  },
];

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = ADDITIONS.reduce(
      (src, addition) => CodeGenerator.mergeContents({ ...addition, src, offset: 0, comment: '//' }).contents,
      mod.modResults.contents,
    );
    return mod;
  });
