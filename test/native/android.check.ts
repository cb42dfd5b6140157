import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import { DARK, LIGHT } from '../../src/styles/palettes';
import { captures, elementsOf, read, sourceFiles, TEXT_FONTS } from './files';

const MAIN = 'android/app/src/main';
const CODE = `${MAIN}/java/app/bartizan`;
const MANIFEST = `${MAIN}/AndroidManifest.xml`;

const gradle = read('android/app/build.gradle');
const resourceFiles = sourceFiles(`${MAIN}/res`);
const nameOf = element => element.getAttribute('android:name');

const valuesIn = file =>
  Object.fromEntries(
    elementsOf(file)
      .filter(element => element.parentNode.nodeName === 'resources')
      .map(e => [`@${e.tagName}/${e.getAttribute('name')}`, e.textContent]),
  );

describe('the Android project', () => {
  test('its XML parses, and every resource that is named exists', () => {
    const defined = resourceFiles.flatMap(file => [
      `@${basename(dirname(file)).split('-')[0]}/${basename(file, '.xml')}`,
      ...Object.keys(valuesIn(file)),
    ]);
    const named = [MANIFEST, ...resourceFiles]
      .flatMap(file => captures(read(file), /[">](@\w+\/\w+)/g))
      // AppCompat brings these.
      .filter(reference => !reference.includes('/abc_'));

    expect(named).toContain('@xml/network_security_config');
    expect(named.filter(reference => !defined.includes(reference))).toEqual([]);
  });

  test('the classes that the manifest names exist', () => {
    const classes = elementsOf(MANIFEST)
      .map(nameOf)
      .filter(n => n?.[0] === '.');

    expect(classes).toHaveLength(2);
    for (const type of classes.map(joinFacts => joinFacts.slice(1))) {
      expect(read(`${CODE}/${type}.kt`)).toContain(`class ${type} `);
    }
  });

  test('it has our name and id, and a version that fits its version code', () => {
    expect(valuesIn(`${MAIN}/res/values/strings.xml`)).toEqual({
      '@string/app_name': displayName,
    });
    expect(read(`${CODE}/MainActivity.kt`)).toContain(`String = "${name}"`);
    expect(captures(gradle, /(?:namespace|applicationId) "(.*)"/g)).toEqual([
      'app.bartizan',
      'app.bartizan',
    ]);
    expect(version).toMatch(/^\d+\.\d\d?\.\d\d?$/);
  });

  test("with the linked libraries' manifests, it asks for three permissions", () => {
    const { dependencies } = require('../../build/native/config.json');
    const permissions = Object.values(dependencies)
      .map(({ root }) => `${root}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .concat(MANIFEST)
      .flatMap(file => elementsOf(file, 'uses-permission'));
    const removed = permissions
      .filter(element => element.getAttribute('tools:node') === 'remove')
      .map(nameOf);
    const asked = permissions.map(nameOf).filter(p => !removed.includes(p));

    expect([...new Set(asked)].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
    ]);
  });

  test('it allows no backup and holds no signing key', () => {
    const [application] = elementsOf(MANIFEST, 'application');

    expect(application.getAttribute('android:allowBackup')).toBe('false');
    expect(application.hasAttribute('android:dataExtractionRules')).toBe(true);
    expect(gradle).not.toContain('signingConfigs.debug');
    expect(sourceFiles('*.keystore', '*.jks')).toEqual([]);
  });

  test("it trusts the user's authorities, with no rule for a single domain", () => {
    const file = `${MAIN}/res/xml/network_security_config.xml`;
    const anchors = elementsOf(file, 'certificates');

    expect(anchors.map(e => e.getAttribute('src'))).toEqual(['system', 'user']);
    expect(elementsOf(file, 'domain-config')).toEqual([]);
  });

  test('it copies the text fonts under the names that the app uses', () => {
    const files = captures(gradle, /"(.*\.ttf)"/g);
    const [, from, to] = gradle.match(/rename\('(.*)', '(.*)'\)/);

    expect(files.filter(f => !existsSync(join('android/app', f)))).toEqual([]);
    expect(files.map(file => basename(file).replace(RegExp(from), to))).toEqual(
      TEXT_FONTS.map(family => `${family}.ttf`),
    );
  });

  test.each([
    ['values', LIGHT],
    ['values-night', DARK],
  ])("the colours in %s are the app's", (folder, palette) => {
    expect(valuesIn(`${MAIN}/res/${folder}/colors.xml`)).toMatchObject({
      '@color/page': palette.page,
      '@color/accent': palette.accent,
    });
  });
});
