import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import { extname } from 'node:path';
import { listFiles, readProjectFile } from './sources';

registerDynamicLanguage({ swift, kt: kotlin });

/** The parser represents a missing token as a leaf without text. This checks no types. */
function listErrorLines(node): number[] {
  if (node.kind() === 'ERROR' || (node.isLeaf() && node.text() === ''))
    return [node.range().start.line + 1];
  return node.children().flatMap(listErrorLines);
}

test.each(listFiles(['native', 'modules'], /\.(swift|kt)$/))('%s parses', (path) => {
  expect(listErrorLines(parse(extname(path).slice(1), readProjectFile(path)).root())).toEqual([]);
});

test('a syntax error is detected', () => {
  expect(listErrorLines(parse('swift', 'func broken( {').root())).not.toEqual([]);
});
