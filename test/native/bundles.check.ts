import { relative } from 'node:path';
import { BUILT, read } from './files';

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const { sources } = JSON.parse(read(`${BUILT}/${platform}.map`));
  const files = sources.map(source => relative('.', source));

  test('holds the app and nothing from dev/, test/ or scripts/', () => {
    expect(files).toContain('src/services/device/deviceServices.ts');
    expect(files.filter(file => /^(dev|test|scripts)\//.test(file))).toEqual(
      [],
    );
  });

  test('holds no package that is installed only for development', () => {
    const { packages } = JSON.parse(read('package-lock.json'));
    const bundled = files.flatMap(
      file => file.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
    );

    expect(bundled).toContain('node_modules/react-native');
    expect(bundled.filter(folder => packages[folder].dev)).toEqual([]);
  });

  test('every native library is linked for it', () => {
    const { dependencies } = JSON.parse(read(`${BUILT}/config.json`));
    const libraries = Object.values(dependencies);

    expect(dependencies).toHaveProperty(['react-native-keychain']);
    expect(libraries.filter(({ platforms }) => !platforms[platform])).toEqual(
      [],
    );
  });
});
