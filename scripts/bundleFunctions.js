// Firebase deploys a single directory, so this bundles functions/ and core/ into dist/functions/.
import { copyFileSync, existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';

const projectDirectory = path.resolve(import.meta.dirname, '..');
const outputDirectory = path.join(projectDirectory, 'dist/functions');

function getPackageName(importPath) {
  return importPath.split('/', importPath.startsWith('@') ? 2 : 1).join('/');
}

function listLockedDependencies(metafile) {
  const { packages } = JSON.parse(readFileSync(path.join(projectDirectory, 'package-lock.json')));
  const packageNames = Object.values(metafile.outputs)
    .flatMap((output) => output.imports)
    .filter((entry) => !isBuiltin(entry.path))
    .map((entry) => getPackageName(entry.path));
  return Object.fromEntries(
    packageNames.sort().map((name) => [name, packages[`node_modules/${name}`].version]),
  );
}

rmSync(outputDirectory, { recursive: true, force: true });
const { metafile } = await build({
  entryPoints: [path.join(projectDirectory, 'functions/index.js')],
  outdir: outputDirectory,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  metafile: true,
});

const manifest = {
  name: 'zecchino-functions',
  private: true,
  type: 'module',
  main: 'index.js',
  dependencies: listLockedDependencies(metafile),
};
writeFileSync(path.join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));

const settingsPath = path.join(projectDirectory, 'functions/.env');
if (existsSync(settingsPath)) {
  copyFileSync(settingsPath, path.join(outputDirectory, '.env'));
}
