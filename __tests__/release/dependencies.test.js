const { satisfies } = require("semver");
const { packages } = require("../../package-lock.json");
const { dependencies, devDependencies } = require("../../package.json");

const declared = { ...dependencies, ...devDependencies };

// `npm pack` leaves the lockfile out. npm then installs the newest release of such a peer, which is for a later SDK.
test("every peer that accepts any future version is declared", () => {
  const openPeers = Object.keys(declared).flatMap((name) => {
    const { peerDependencies = {}, peerDependenciesMeta = {} } = packages[`node_modules/${name}`];
    return Object.keys(peerDependencies).filter(
      (peer) => !peerDependenciesMeta[peer]?.optional && satisfies("9999.0.0", peerDependencies[peer]),
    );
  });
  expect(openPeers).toContain("expo-asset");
  expect(openPeers.filter((peer) => !declared[peer])).toEqual([]);
});
