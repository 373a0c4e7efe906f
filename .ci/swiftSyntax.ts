import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'

registerDynamicLanguage({ swift })

// The parser stands an empty leaf in for a token that is missing.
function faultsUnder(node: SgNode): SgNode[] {
    const isFault =
        node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    return isFault ? [node] : node.children().flatMap(faultsUnder)
}

/** Finds bad syntax only. A wrong name or type takes Xcode. */
export function linesWithBadSyntax(source: string): number[] {
    return faultsUnder(parse('swift', source).root()).map(
        (fault) => fault.range().start.line + 1,
    )
}
