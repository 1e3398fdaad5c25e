const { readFileSync } = require('node:fs');

/** What pdfkit and its fonts need in a phone bundle. */
module.exports = ({ types }) => ({
  visitor: {
    // Inside the bundle, a font is read the same way on both phones, in debug and in release.
    ImportDeclaration: (path) => {
      const { source, specifiers } = path.node;
      if (!source.value.endsWith('.ttf')) return;
      const base64 = readFileSync(require.resolve(source.value), 'base64');
      const font = types.variableDeclarator(specifiers[0].local, types.stringLiteral(base64));
      path.replaceWith(types.variableDeclaration('const', [font]));
    },
    // Hermes refuses import.meta, which pdfkit reads only when it writes PDF/A.
    MetaProperty: (path) => {
      if (path.node.meta.name === 'import') path.replaceWith(types.objectExpression([]));
    },
  },
});
