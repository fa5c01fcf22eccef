const { chromium } = require("@playwright/test");
const { serialize } = require("node:v8");
const { gzipSync } = require("node:zlib");
const { launchOptions } = require("../../../scripts/chromium");
const { serveSite } = require("./site");
const { captureFirstLaunch } = require("./storage");

// Workers inherit the environment, which is how they learn the site's address and the files of a first launch.
module.exports = async () => {
  const site = await serveSite();
  const browser = await chromium.launch(launchOptions());
  process.env.SITE_URL = site.url;
  process.env.FIRST_LAUNCH = gzipSync(serialize(await captureFirstLaunch(browser, site.url))).toString("base64");
  await browser.close();
  return site.close;
};
