// CommonJS, because Tailwind reads it too.

// Source Sans 3's own. In a line any lower, iOS sets the text off centre.
const LINE_HEIGHT = 1.424;

exports.lineHeightOf = (fontSize) => Math.ceil(fontSize * LINE_HEIGHT);
