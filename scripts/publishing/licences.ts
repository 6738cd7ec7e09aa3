/** The open-source notices of all that ships, read from the installed packages. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const ROOT = path.join(__dirname, '../..');

/** Dependencies that only build or debug the app. `npm run test:bundles` fails if one ships. */
const TOOLING = [
  /^@expo\/(?!vector-icons|log-box|dom-webview)/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@babel\/(?!runtime$)/,
  /^@types\//,
  /^(babel-|jest-|metro-(?!runtime))/,
  /^(commander|convert-source-map|glob|hermes-compiler|react-devtools-core|tinyglobby|ws|xml2js|yargs)$/,
];

const APACHE = { licence: 'Apache-2.0', textOf: 'typescript' };
const META_MIT = { licence: 'MIT', textOf: 'react-native' };

/** The icon font, and what Gradle and CocoaPods add. The package `textOf` has the same text. */
const OUTSIDE_NPM: Record<string, { licence: string; textOf?: string }> = {
  AndroidX: APACHE,
  Boost: { licence: 'BSL-1.0' },
  'double-conversion': { licence: 'BSD-3-Clause' },
  fast_float: APACHE,
  fbjni: APACHE,
  Feather: { licence: 'MIT', textOf: 'feather-icons' },
  fmt: { licence: 'MIT' },
  Folly: APACHE,
  Fresco: META_MIT,
  glog: { licence: 'BSD-3-Clause' },
  Hermes: META_MIT,
  Kotlin: APACHE,
  OkHttp: APACHE,
  Okio: APACHE,
  SoLoader: APACHE,
  Yoga: META_MIT,
};

/** Parts of React Native and Metro that are published without their project's licence file. */
const UNDER_META_MIT = /^(@react-native\/|metro-)/;

/** For a package whose manifest does not name its licence. */
const UNNAMED: Record<string, string> = { suncalc: 'BSD-2-Clause' };

interface Manifest {
  name: string;
  license?: string;
  dependencies?: Record<string, string>;
}

const manifestIn = (folder: string): Manifest =>
  JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'));

function folderOf(name: string, from: string): string {
  const folder = path.join(from, 'node_modules', name);
  if (existsSync(folder)) return folder;
  if (from === ROOT) throw new Error(`${name} is not installed`);
  return folderOf(name, path.dirname(from));
}

function shippedFolders() {
  const folders = new Set([ROOT]);
  for (const folder of folders) {
    for (const name of Object.keys(manifestIn(folder).dependencies ?? {})) {
      if (!TOOLING.some((tool) => tool.test(name))) folders.add(folderOf(name, folder));
    }
  }
  return [...folders].slice(1);
}

/** Paragraphs are unwrapped and rules left out, so that a text fits any width. */
const licenceTextIn = (folder: string) =>
  readdirSync(folder)
    .filter((file) => /^licen[cs]e/i.test(file))
    .sort()
    .flatMap((file) => readFileSync(path.join(folder, file), 'utf8').split(/\n\s*\n/))
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);

/** Most texts differ only in their first lines, so a package's text is a list of shared paragraphs. */
export function licencesJson() {
  const installed = (name: string) => licenceTextIn(folderOf(name, ROOT));
  const fromNpm = shippedFolders().map((folder) => {
    const { name, license = UNNAMED[name] } = manifestIn(folder);
    if (!license) throw new Error(`${name} does not name its licence. Add it to UNNAMED.`);
    const text = UNDER_META_MIT.test(name) ? installed(META_MIT.textOf) : licenceTextIn(folder);
    return { name, licence: license, text };
  });
  const others = Object.entries(OUTSIDE_NPM).map(([name, { licence, textOf }]) => ({
    name,
    licence,
    text: textOf ? installed(textOf) : [],
  }));
  const all = [...new Map([...fromNpm, ...others].map((one) => [one.name, one])).values()].sort(
    (a, b) => (a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1),
  );
  const paragraphs = [...new Set(all.flatMap(({ text }) => text))];
  const packages = all.map((one) => ({
    ...one,
    text: one.text.map((paragraph) => paragraphs.indexOf(paragraph)),
  }));
  const lines = (items: unknown[]) => items.map((item) => JSON.stringify(item)).join(',\n');
  return `{"packages":[\n${lines(packages)}\n],"paragraphs":[\n${lines(paragraphs)}\n]}\n`;
}
