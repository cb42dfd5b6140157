import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import { displayName, name } from '../../app.json';
import { version } from '../../package.json';
import {
  captures,
  elementsOf,
  parser,
  read,
  sourceFiles,
  TEXT_FONTS,
} from './files';

const APP = 'ios/Bartizan';
const CATALOG = `${APP}/Images.xcassets`;
const PROJECT = 'ios/Bartizan.xcodeproj/project.pbxproj';
// Its own pod copies it into the app.
const ICON_FONT =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const { project } = parser('xcode').project(PROJECT).parseSync().hash;
const objects = Object.assign({}, ...Object.values(project.objects));
const allOf = isa => Object.values(objects).filter(item => item.isa === isa);
const info = plist.parse(read(`${APP}/Info.plist`));

/** The id and path of each file under a group. */
function pathsUnder(id, parent) {
  const { path = '', children } = objects[id];
  const own = join(parent, path.replaceAll('"', ''));
  return (
    children?.flatMap(child => pathsUnder(child.value, own)) ?? [[id, own]]
  );
}

const paths = new Map(pathsUnder(objects[project.rootObject].mainGroup, 'ios'));
const builtIn = phase =>
  allOf(phase)[0].files.map(({ value }) => paths.get(objects[value].fileRef));

describe('the iOS project', () => {
  test('the project file parses, and every id in it and its scheme is defined', () => {
    const ids = [
      ...captures(read(PROJECT), /\b([0-9A-F]{24})\b/g),
      ...sourceFiles('*.xcscheme')
        .flatMap(file => elementsOf(file, 'BuildableReference'))
        .map(element => element.getAttribute('BlueprintIdentifier')),
    ];
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  test('every file that it names exists, or is made by CocoaPods or the build', () => {
    const missing = [...paths.values()].filter(path => !existsSync(path));
    expect(missing.filter(path => !/Pods|\.app$/.test(path))).toEqual([]);
  });

  test('every source file and resource is in the target', () => {
    expect(builtIn('PBXSourcesBuildPhase').sort()).toEqual(
      sourceFiles('ios/*.m', 'ios/*.mm', 'ios/*.swift').sort(),
    );
    expect(builtIn('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining([
        CATALOG,
        `${APP}/${info.UILaunchStoryboardName}.storyboard`,
        `${APP}/PrivacyInfo.xcprivacy`,
      ]),
    );
  });

  test('both configurations have our name, id and version', () => {
    const settings = allOf('XCBuildConfiguration')
      .map(configuration => configuration.buildSettings)
      .filter(({ PRODUCT_NAME }) => PRODUCT_NAME);
    const expected = {
      PRODUCT_BUNDLE_IDENTIFIER: 'app.bartizan',
      MARKETING_VERSION: version,
      INFOPLIST_FILE: 'Bartizan/Info.plist',
    };

    expect(settings).toMatchObject([expected, expected]);
    expect(info.CFBundleDisplayName).toBe(displayName);
  });

  test('the scene delegate that Info.plist names starts the app', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    const [scene] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const [, type] = scene.UISceneDelegateClassName.split('.');

    expect(read(`${APP}/${type}.swift`)).toContain(`class ${type}:`);
    expect(read(`${APP}/${type}.swift`)).toContain(`withModuleName: "${name}"`);
  });

  test('Info.plist has its usage texts and leaves trust to the app', () => {
    expect(info.NSFaceIDUsageDescription).toContain('Face ID');
    expect(info.NSLocalNetworkUsageDescription).toContain('local network');
    // Beside NSAllowsLocalNetworking, iOS would ignore this key.
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: true,
    });
    expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  });

  test('the privacy manifest declares no tracking and no collection', () => {
    expect(plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('its fonts are listed, and have the PostScript names that the app uses', () => {
    const files = builtIn('PBXResourcesBuildPhase')
      .filter(file => file.endsWith('.ttf'))
      .concat(ICON_FONT);
    const names = files.map(file =>
      execFileSync('fc-scan', ['-f', '%{postscriptname}', file]).toString(),
    );

    expect(files.map(file => basename(file)).sort()).toEqual(info.UIAppFonts);
    expect(names).toEqual([...TEXT_FONTS, 'MaterialDesignIcons']);
  });

  test('the icon and the launch image exist, and the icon has no alpha channel', () => {
    const [mark] = elementsOf(`${APP}/LaunchScreen.storyboard`, 'imageView');
    const pictures = [
      `${CATALOG}/AppIcon.appiconset/Contents.json`,
      `${CATALOG}/${mark.getAttribute('image')}.imageset/Contents.json`,
    ].flatMap(list =>
      JSON.parse(read(list)).images.map(i => join(dirname(list), i.filename)),
    );

    expect(pictures.filter(file => !existsSync(file))).toEqual([]);
    // Byte 25 of a PNG is its colour type, and 2 is RGB.
    expect(readFileSync(pictures[0])[25]).toBe(2);
  });
});
