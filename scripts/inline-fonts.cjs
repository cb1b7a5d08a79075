const { readFileSync } = require('node:fs');
const { dirname, resolve } = require('node:path');

/** A Babel plugin that turns `import font from './x.ttf'` into a data URI, so that icons need no later request. */
module.exports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path, { filename }) {
      const { source, specifiers } = path.node;
      if (!/^\..*\.ttf$/.test(source.value)) return;
      const uri = `data:font/ttf;base64,${readFileSync(resolve(dirname(filename), source.value), 'base64')}`;
      path.replaceWith(template.statement.ast`const ${specifiers[0].local} = ${types.stringLiteral(uri)};`);
    },
  },
});
