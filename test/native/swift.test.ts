import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

registerDynamicLanguage({ swift });

const ROOT = path.join(__dirname, '../..');
const read = (file: string) => readFileSync(path.join(ROOT, file), 'utf8');

const files = ['modules', 'targets'].flatMap((folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.swift'))
    .map((file) => path.join(folder, file)),
);

/** The parser marks text that it skipped as ERROR, and a token that it had to invent is empty. */
function faultyLines(node: SgNode): number[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node.range().start.line + 1];
  return node.children().flatMap(faultyLines);
}

const syntaxErrors = (source: string) => faultyLines(parse('swift', source).root());

// Swift needs Apple's SDK to compile, so this finds bad syntax and nothing about types.
describe('the Swift sources', () => {
  it.each(files)('%s parses', (file) => {
    expect(syntaxErrors(read(file))).toEqual([]);
  });

  it.each(['struct A {\n  let a = 1\n', 'let a = f(1\n', 'func f( {}\n'])(
    'would not parse if they read %j',
    (source) => {
      expect(syntaxErrors(source)).not.toEqual([]);
    },
  );

  it('describe the Live Activity alike in the app and in the widget', () => {
    expect(read('targets/countdown/CountdownAttributes.swift')).toBe(
      read('modules/surerise-alarm/ios/CountdownAttributes.swift'),
    );
  });
});
