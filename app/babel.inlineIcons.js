const icons = require('@mdi/js');

/** Metro does not shake trees, so one import would bring all 7,000 icons. */
module.exports = ({template, types}) => ({
  visitor: {
    Program(program) {
      for (const statement of program.get('body')) {
        if (
          statement.isImportDeclaration() &&
          statement.node.source.value === '@mdi/js'
        ) {
          statement.replaceWithMultiple(
            statement.node.specifiers.map(
              ({local, imported}) =>
                template.ast`const ${local} = ${types.stringLiteral(icons[imported.name])};`,
            ),
          );
        }
      }
    },
  },
});
