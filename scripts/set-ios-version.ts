// Run by `npm version`. Gradle reads package.json itself, but Xcode needs the number in its project.
import { readFileSync, writeFileSync } from 'node:fs';
import { version } from '../package.json';

const PROJECT = 'ios/Bartizan.xcodeproj/project.pbxproj';

writeFileSync(
  PROJECT,
  readFileSync(PROJECT, 'utf8').replaceAll(
    /MARKETING_VERSION = .*;/g,
    `MARKETING_VERSION = ${version};`,
  ),
);
