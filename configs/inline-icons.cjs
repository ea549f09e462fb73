const icons = require('@mdi/js')

/** Babel plugin that swaps imports from @mdi/js for the paths they name. Metro would bundle all 7,000 icons. */
module.exports = ({ types }) => ({
  visitor: {
    ImportDeclaration (declaration) {
      if (declaration.node.source.value !== '@mdi/js') return

      const constants = declaration.node.specifiers.map(({ imported, local }) => {
        const path = icons[imported?.name]
        if (!path) throw declaration.buildCodeFrameError(`@mdi/js has no icon for ${local.name}.`)
        return types.variableDeclarator(local, types.stringLiteral(path))
      })
      declaration.replaceWith(types.variableDeclaration('const', constants))
    }
  }
})
