import { parse as parseXcodeProject } from '@bacons/xcode/json';
import path from 'node:path';
import { parse as parsePlist } from 'plist';
import { hasFile, listFiles, readJson, readPngHeader, readText, readXml } from './projectFiles';

const ASSET_CATALOG = 'ios/Satglass/Images.xcassets';
const ICON_FONT_FILE =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const projectText = readText('ios/Satglass.xcodeproj/project.pbxproj');
const { objects } = parseXcodeProject(projectText);
const infoPlist = parsePlist(readText('ios/Satglass/Info.plist'));
const appDelegate = readText('ios/Satglass/AppDelegate.swift');

function listObjects(type) {
  return Object.values(objects).filter(object => object.isa === type);
}

function listBuildPhaseFiles(type) {
  return listObjects(type)[0].files.map(buildFileId =>
    path.posix.join('ios', objects[objects[buildFileId].fileRef].path),
  );
}

describe('Xcode project', () => {
  const resourceFiles = listBuildPhaseFiles('PBXResourcesBuildPhase');

  it('defines every object that it or its scheme references', () => {
    const scheme = readText('ios/Satglass.xcodeproj/xcshareddata/xcschemes/Satglass.xcscheme');
    const objectIds = `${projectText}${scheme}`.match(/\b[0-9A-F]{24}\b/g);

    expect(objectIds.filter(objectId => !(objectId in objects))).toEqual([]);
  });

  it('builds only files that exist', () => {
    const files = [...listBuildPhaseFiles('PBXSourcesBuildPhase'), ...resourceFiles];

    expect(files).toContain('ios/Satglass/AppDelegate.swift');
    expect(files.filter(file => !hasFile(file))).toEqual([]);
  });

  it('copies the fonts, the launch screen and the privacy manifest', () => {
    expect(resourceFiles).toEqual(
      expect.arrayContaining([
        ...listFiles('assets/fonts'),
        `ios/Satglass/${infoPlist.UILaunchStoryboardName}.storyboard`,
        'ios/Satglass/PrivacyInfo.xcprivacy',
      ]),
    );
  });

  it('has the bundle id and the version of package.json in both configurations', () => {
    const [target] = listObjects('PBXNativeTarget');
    const configurationIds = objects[target.buildConfigurationList].buildConfigurations;
    const expectedSettings = {
      PRODUCT_BUNDLE_IDENTIFIER: 'app.satglass',
      MARKETING_VERSION: readJson('package.json').version,
      INFOPLIST_FILE: 'Satglass/Info.plist',
    };

    expect(configurationIds.map(id => objects[id].buildSettings)).toMatchObject([
      expectedSettings,
      expectedSettings,
    ]);
  });
});

describe('property lists', () => {
  it('lists each bundled font in UIAppFonts', () => {
    const fontNames = [...listFiles('assets/fonts'), ICON_FONT_FILE]
      .filter(hasFile)
      .map(file => path.basename(file));

    expect([...infoPlist.UIAppFonts].sort()).toEqual(fontNames.sort());
  });

  it('has a usage description for the camera, Face ID and the local network only', () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) => /UsageDescription$/.test(key));

    expect(Object.fromEntries(descriptions)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('Satglass'),
      NSFaceIDUsageDescription: expect.stringContaining('Satglass'),
      NSLocalNetworkUsageDescription: expect.stringContaining('Satglass'),
    });
  });

  it('declares no tracking and no collected data', () => {
    expect(parsePlist(readText('ios/Satglass/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('asset catalog', () => {
  it('names exactly the images that it contains', () => {
    const files = listFiles(ASSET_CATALOG);
    const namedImages = files
      .filter(file => file.endsWith('Contents.json'))
      .flatMap(file =>
        (readJson(file).images ?? []).map(({ filename }) => `${path.dirname(file)}/${filename}`),
      );

    expect(namedImages.sort()).toEqual(files.filter(file => file.endsWith('.png')).sort());
  });

  it('has an app icon of 1024 pixels without alpha', () => {
    expect(readPngHeader(`${ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`)).toEqual({
      width: 1024,
      height: 1024,
      colorType: 2,
    });
  });

  it('has the image and the colour of the launch screen', () => {
    const [{ image, namedColor }] = readXml('ios/Satglass/LaunchScreen.storyboard').document[0]
      .resources;

    expect(hasFile(`${ASSET_CATALOG}/${image[0].name}.imageset`)).toBe(true);
    expect(hasFile(`${ASSET_CATALOG}/${namedColor[0].name}.colorset`)).toBe(true);
  });
});

describe('AppDelegate', () => {
  it('starts the component that index.js registers', () => {
    expect(appDelegate).toContain(`withModuleName: "${readJson('app.json').name}"`);
  });

  it('excludes from backup the directory that the database adapter opens', () => {
    const adapter = readText('src/core/infrastructure/device/databaseFile.ts');
    const [, location] = adapter.match(/location: '(.+?)'/);

    expect(appDelegate).toContain(`appendingPathComponent("${location}"`);
    expect(appDelegate).toContain('isExcludedFromBackup = true');
  });
});
