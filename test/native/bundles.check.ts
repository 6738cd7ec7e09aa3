/** Exports the phones' JavaScript, which also catches imports that only a browser accepts. */

import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';

import licences from '../../assets/licences.json';
import { ROOT, runExpo, temporaryFolder } from './expo';

const output = temporaryFolder();
const options = ['--source-maps', '--output-dir', output];
// On Linux the Hermes compiler exists only for x64.
if (process.platform === 'linux' && process.arch !== 'x64') options.push('--no-bytecode');
runExpo('cli', ['export', '-p', 'ios', '-p', 'android', ...options], ROOT);

function sourcesOf(platform: string): string[] {
  const folder = path.join(output, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((file) => file.endsWith('.map'))
    .flatMap((file) => JSON.parse(readFileSync(path.join(folder, file), 'utf8')).sources);
}

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const sources = sourcesOf(platform);

    it('starts at the production entry and binds both native modules', () => {
      for (const start of [
        '/client/index.ts',
        '/modules/surerise-alarm/',
        '/modules/surerise-store/',
      ]) {
        assert.ok(
          sources.some((source) => source.startsWith(start)),
          `${start} is missing`,
        );
      }
    });

    it('holds no package that the Licences screen leaves out', () => {
      const listed = new Set(licences.packages.map(({ name }) => name));
      const bundled = sources.flatMap(
        (source) => /.*node_modules\/((@[^/]+\/)?[^/]+)/.exec(source)?.[1] ?? [],
      );
      assert.deepEqual(
        [...new Set(bundled)].filter((name) => !listed.has(name)),
        [],
      );
    });

    it('holds nothing from dev/ or test/', () => {
      const leaked = sources.filter((source) => /^\/(dev|test)\//.test(source));
      assert.deepEqual(leaked, []);
    });
  });
}
