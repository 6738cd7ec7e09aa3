import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { ROOT, runExpo, temporaryFolder } from './expo';

const INPUTS = [
  'app.config.ts',
  'assets',
  'client',
  'modules',
  'package.json',
  'plugins',
  'targets',
  'tsconfig.json',
];

/** Prebuild replaces ios/ and android/, so it runs on a copy and a maintainer's own are safe. */
export function generateProjects({ env = {}, editConfig = (text: string) => text } = {}) {
  const root = temporaryFolder();
  const at = (file: string) => path.join(root, file);
  for (const input of INPUTS) cpSync(path.join(ROOT, input), at(input), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), at('node_modules'), 'junction');
  writeFileSync(at('app.config.ts'), editConfig(readFileSync(at('app.config.ts'), 'utf8')));
  runExpo('cli', ['prebuild', '--no-install'], root, env);

  return {
    root,
    at,
    read: (file: string) => readFileSync(at(file), 'utf8'),
    /** Autolinking's description of each native module, by package name. */
    linked(platform: 'apple' | 'android'): Record<string, string> {
      const output = runExpo('autolinking', ['resolve', '-p', platform, '--json'], root);
      const modules: { packageName: string }[] = JSON.parse(output).modules;
      return Object.fromEntries(modules.map((one) => [one.packageName, JSON.stringify(one)]));
    },
  };
}

/** How one object of an Xcode project points to another. The comment is the other's name. */
interface Reference {
  value: string;
  comment: string;
}

export function readXcodeTarget(root: string, name: string) {
  const project = IOSConfig.XcodeUtils.getPbxproj(root);
  const objects = Object.assign({}, ...Object.values(project.hash.project.objects));
  const target = project.pbxTargetByName(name);
  const follow = (references: Reference[] = []) => references.map(({ value }) => objects[value]);
  const files: Reference[] = follow(target.buildPhases).flatMap((phase) => phase.files);
  const configurations = follow(objects[target.buildConfigurationList].buildConfigurations);

  return {
    /** Such as "AppDelegate.swift in Sources". */
    members: files.map(({ comment }) => comment),
    /** Folders whose every file belongs to the target. */
    folders: follow(target.fileSystemSynchronizedGroups).map((group): string => group.path),
    /** A build setting's value in Debug and in Release. */
    setting: (key: string) =>
      configurations.map((one) => IOSConfig.XcodeUtils.unquote(String(one.buildSettings[key]))),
  };
}
