const { test: base, expect } = require("@playwright/test");
const { App } = require("./app");
const { openProfile } = require("./profile");

const isOutside = (url) => !/^(data|blob):/.test(url) && !url.startsWith(process.env.SITE_URL);

const test = base.extend({
  // Every test fails on an uncaught error, and on any request that leaves the app's own origin.
  // eslint-disable-next-line no-empty-pattern
  watch: async ({}, provide) => {
    const faults = [];
    await provide((context) => {
      context.on("weberror", (report) => faults.push(report.error().stack));
      context.on("request", (request) => isOutside(request.url()) && faults.push(request.url()));
    });
    expect(faults).toEqual([]);
  },

  app: async ({ page, context, watch }, provide) => {
    watch(context);
    await provide(new App(page));
  },

  // `startBrowser(name, options)` opens a browser whose storage is on disk. The same name finds the same storage.
  startBrowser: async ({ watch }, provide, testInfo) => {
    const opened = [];
    await provide(async (name = "profile", options = {}) => {
      const profile = await openProfile(testInfo.outputPath(name), options);
      watch(profile.app.page.context());
      opened.push(profile);
      return profile;
    });
    for (const { close } of opened) await close();
  },
});

module.exports = { expect, test };
