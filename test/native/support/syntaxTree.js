import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

registerDynamicLanguage({ kotlin, swift });

function listDescendants(node) {
  return node.children().flatMap(child => [child, ...listDescendants(child)]);
}

/** Returns the line numbers of the syntax errors in source. language is 'kotlin' or 'swift'. */
export function findSyntaxErrorLines(language, source) {
  const root = parse(language, source).root();
  // The parser represents a missing token as an empty, unnamed node.
  return [root, ...listDescendants(root)]
    .filter(
      node =>
        node.kind() === 'ERROR' || (!node.isNamed() && node.text() === ''),
    )
    .map(node => node.range().start.line + 1);
}
