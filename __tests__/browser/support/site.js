const { once } = require("node:events");
const http = require("node:http");
const path = require("node:path");
const sirv = require("sirv");

const PHONE = { viewport: { width: 390, height: 844 }, hasTouch: true, locale: "en-GB", timezoneId: "Europe/Berlin" };

// Serves the release web build on loopback. Any other path is an empty page, for reaching storage with the app closed.
async function serveSite(folder = path.resolve(__dirname, "../../../dist")) {
  const serveFile = sirv(folder, { etag: true });
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.setHeader("content-type", "text/html").end("<title>Blank</title>")),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return { url: `http://127.0.0.1:${server.address().port}`, close: () => server.close().closeAllConnections() };
}

module.exports = { PHONE, serveSite };
