import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';

/** Where .ci/native leaves what it builds for the checks in this folder. */
export const BUILT = 'build/native';

export const read = file => readFileSync(file, 'utf8');

/** Leaves out what a local Gradle or CocoaPods run has made. */
export const sourceFiles = (...patterns) =>
  execFileSync('git', ['ls-files', '-co', '--exclude-standard', ...patterns])
    .toString()
    .split('\n')
    .filter(Boolean);

/** The first group of every match. */
export const captures = (text, pattern) =>
  [...text.matchAll(pattern)].map(match => match[1]);

export function elementsOf(file, tag = '*') {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  const xml = parser.parseFromString(read(file), 'text/xml');
  return [...xml.getElementsByTagName(tag)];
}

/** Loads a parser that .ci/native installs. They hold native code, so `npm ci` goes without them. */
export const parser = createRequire(
  `${process.env.NATIVE_PARSERS}/package.json`,
);

export const TEXT_FONTS = captures(
  read('src/styles/tokens.ts'),
  /'(Roboto-\w+)'/g,
);
