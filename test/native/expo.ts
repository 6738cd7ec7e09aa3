import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const ROOT = path.join(__dirname, '../..');

/** A folder outside the checkout, removed when the process ends. */
export function temporaryFolder(): string {
  const folder = realpathSync(mkdtempSync(path.join(tmpdir(), 'surerise-')));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs one of Expo's programs offline and returns what it printed. A failure throws. */
export function runExpo(
  program: 'cli' | 'autolinking',
  args: string[],
  cwd: string,
  env = {},
): string {
  const envFile = `--env-file=${path.join(ROOT, 'dev/expo.env')}`;
  const script = path.join(ROOT, 'node_modules/expo/bin', program);
  return execFileSync(process.execPath, [envFile, script, ...args], {
    cwd,
    env: { ...process.env, ...env },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
