/** Talks to a native core's test program over its standard input and output, a line at a time. */
import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, openSync, readSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { InjectedError } from '../fakes/injectedError';

const SCRIPT = path.join(__dirname, '../../scripts/native/core.sh');

/** Named pipes let each exchange block, so that a core answers within one turn, as the fake does. */
function start(platform: string) {
  const folder = mkdtempSync(path.join(tmpdir(), 'surerise-'));
  const [input, output] = ['in', 'out'].map((name) => path.join(folder, name));
  execFileSync('mkfifo', [input, output]);
  spawn('sh', ['-c', 'exec sh "$0" "$1" <"$2" >"$3"', SCRIPT, platform, input, output], {
    stdio: ['ignore', 'ignore', 'inherit'],
  }).unref();
  const pipes = { to: openSync(input, 'w'), from: openSync(output, 'r') };
  rmSync(folder, { recursive: true });

  const buffer = Buffer.alloc(1 << 16);
  return (message: object) => {
    writeFileSync(pipes.to, `${JSON.stringify(message)}\n`);
    const chunks = [];
    while (chunks.at(-1)?.at(-1) !== 10) {
      const length = readSync(pipes.from, buffer);
      if (length === 0) throw new Error(`The ${platform} core did not build, or has crashed.`);
      chunks.push(Buffer.from(buffer.subarray(0, length)));
    }
    return JSON.parse(Buffer.concat(chunks).toString());
  };
}

const programs = {};
const ended = { ios: [], android: [] };
let processes = 0;

/** One run of the app's process. `system` answers what the core asks of the operating system. */
export function startCore(platform: string, environment: () => object, system: object) {
  const exchange = (programs[platform] ??= start(platform));
  const process = ++processes;

  function answer({ ask, args }) {
    try {
      return { result: system[ask](...args) };
    } catch (error) {
      if (error instanceof InjectedError) return { error: error.message };
      throw error;
    }
  }

  return {
    call(call: string, argument?: string | null) {
      let reply = exchange({
        call,
        argument,
        process,
        ended: ended[platform].splice(0),
        ...environment(),
      });
      while (reply.ask) reply = exchange(answer(reply));
      if (reply.error) throw new (reply.injected ? InjectedError : Error)(reply.error);
      return reply.result;
    },
    end: () => void ended[platform].push(process),
  };
}
