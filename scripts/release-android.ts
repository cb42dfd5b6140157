// Builds the signed APK and prints its SHA-256. docs/releasing.md says what it needs.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { name, version } from '../package.json';

const BUILT = 'android/app/build/outputs/apk/release/app-release.apk';
const FOLDER = 'build/release';

const gradle = process.platform === 'win32' ? 'gradlew.bat' : './gradlew';
const { status } = spawnSync(`${gradle} :app:assembleRelease`, {
  cwd: 'android',
  shell: true,
  stdio: 'inherit',
});
if (status !== 0) {
  process.exit(status ?? 1);
}

const apk = readFileSync(BUILT);
const file = `${name}-${version}.apk`;
const sha256 = createHash('sha256').update(apk).digest('hex');

mkdirSync(FOLDER, { recursive: true });
writeFileSync(`${FOLDER}/${file}`, apk);
writeFileSync(`${FOLDER}/${file}.sha256`, `${sha256}  ${file}\n`);
console.log(`\n${FOLDER}/${file}\nSHA-256 ${sha256}`);
