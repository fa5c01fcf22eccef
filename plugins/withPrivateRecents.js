// Keeps the last screen out of Android's app switcher. Before Android 13 the only way also blocks screenshots.
const { withMainActivity } = require("expo/config-plugins");
const { insertBefore } = require("./insertBefore");

const HIDE_PREVIEW = `  override fun onStart() {
    super.onStart()
    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.TIRAMISU) {
      setRecentsScreenshotEnabled(false)
    } else {
      window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)
    }
  }

`;

module.exports = (config) => withMainActivity(config, insertBefore("  override fun onCreate(", HIDE_PREVIEW));
