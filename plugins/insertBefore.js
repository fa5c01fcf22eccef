// A mod that adds code to a generated source file once, and stops the build if the template has moved on.
exports.insertBefore = (anchor, code) => (mod) => {
  const { contents, path } = mod.modResults;
  if (!contents.includes(anchor)) throw new Error(`Expected to find "${anchor.trim()}" in ${path}`);
  if (!contents.includes(code)) mod.modResults.contents = contents.replace(anchor, code + anchor);
  return mod;
};
