import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'

registerDynamicLanguage({ swift })

// The parser inserts an empty leaf where a token is missing.
function errorsUnder(node: SgNode): SgNode[] {
    const isError =
        node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    return isError ? [node] : node.children().flatMap(errorsUnder)
}

/** Finds bad syntax only. A wrong name or type takes Xcode. */
export function linesWithBadSyntax(source: string): number[] {
    return errorsUnder(parse('swift', source).root()).map(
        (error) => error.range().start.line + 1,
    )
}
