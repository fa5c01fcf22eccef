// CommonJS, because Tailwind reads it too.

// The line height that Source Sans 3 was designed with. With any less, iOS draws the text off centre.
const LINE_HEIGHT = 1.424;

exports.lineHeightOf = (fontSize) => Math.ceil(fontSize * LINE_HEIGHT);
