import path from 'node:path';
import { hasFile, listFiles, readJson, readPngHeader, readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_FILE = `${MAIN_DIRECTORY}/AndroidManifest.xml`;
const RESOURCE_DIRECTORY = `${MAIN_DIRECTORY}/res`;

const [manifest] = readXml(MANIFEST_FILE).manifest;
const [application] = manifest.application;
const buildScript = readText('android/app/build.gradle');
const mainActivity = readText(`${MAIN_DIRECTORY}/java/app/satglass/MainActivity.kt`);

/** Returns the resources of one file as `@type/name`. */
function listDefinedResources(file) {
  const [directoryType] = path.basename(path.dirname(file)).split('-');
  if (directoryType !== 'values') {
    return [`@${directoryType}/${path.parse(file).name}`];
  }
  return Object.entries(readXml(file).resources[0]).flatMap(([type, elements]) =>
    elements.map(element => `@${type}/${element.name}`),
  );
}

describe('manifest', () => {
  it('requests only INTERNET and CAMERA, and removes the unused permissions of libraries', () => {
    expect(manifest['uses-permission']).toEqual([
      { name: 'android.permission.INTERNET' },
      { name: 'android.permission.CAMERA' },
      { name: 'android.permission.CHANGE_NETWORK_STATE', node: 'remove' },
      { name: 'android.permission.ACCESS_WIFI_STATE', node: 'remove' },
    ]);
  });

  it('does not require a camera', () => {
    expect(manifest['uses-feature']).toEqual([
      { name: 'android.hardware.camera', required: 'false' },
      { name: 'android.hardware.camera.autofocus', required: 'false' },
    ]);
  });

  it('names classes that exist', () => {
    const sourceFiles = [application, ...application.activity].map(
      ({ name }) => `${MAIN_DIRECTORY}/java/app/satglass/${name.slice(1)}.kt`,
    );

    expect(sourceFiles.filter(file => !hasFile(file))).toEqual([]);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', section => {
    const [rules] = readXml(`${RESOURCE_DIRECTORY}/xml/data_extraction_rules.xml`)[
      'data-extraction-rules'
    ];

    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    expect(rules[section][0].exclude).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
    );
  });
});

describe('resources', () => {
  const resourceFiles = listFiles(RESOURCE_DIRECTORY);
  const xmlFiles = [MANIFEST_FILE, ...resourceFiles.filter(file => file.endsWith('.xml'))];

  it('defines every resource that is referenced', () => {
    const definedResources = resourceFiles.flatMap(listDefinedResources);
    const references = xmlFiles
      .flatMap(file => JSON.stringify(readXml(file)).match(/@\w+\/\w+/g) ?? [])
      // AppCompat defines the resources with the prefix abc_.
      .filter(reference => !reference.includes('/abc_'));

    expect(references).toContain('@mipmap/ic_launcher');
    expect(references.filter(reference => !definedResources.includes(reference))).toEqual([]);
  });

  it.each([
    ['mdpi', 48],
    ['hdpi', 72],
    ['xhdpi', 96],
    ['xxhdpi', 144],
    ['xxxhdpi', 192],
  ])('has both %s launcher icons at %i pixels', (density, size) => {
    for (const name of ['ic_launcher', 'ic_launcher_round']) {
      const header = readPngHeader(`${RESOURCE_DIRECTORY}/mipmap-${density}/${name}.png`);

      expect(header).toMatchObject({ width: size, height: size });
    }
  });

  it.each(['ic_launcher_foreground', 'launch_mark'])('draws the paths of mark.svg in %s', name => {
    const [vector] = readXml(`${RESOURCE_DIRECTORY}/drawable/${name}.xml`).vector;
    const [svg] = readXml('assets/icon/mark.svg').svg;

    expect(vector.group[0].path.map(({ pathData }) => pathData)).toEqual(
      svg.path.map(({ d }) => d),
    );
  });
});

describe('build.gradle', () => {
  it('has the application id and the version of package.json', () => {
    expect(buildScript).toContain('applicationId "app.satglass"');
    expect(buildScript).toContain(`versionName "${readJson('package.json').version}"`);
  });

  it('packages the directory that holds the fonts', () => {
    const [, assetDirectory] = buildScript.match(/assets\.srcDir "(.+)"/);

    expect(hasFile(`android/app/${assetDirectory}/fonts/Inter-Regular.ttf`)).toBe(true);
  });

  it('signs a release with the keystore from the environment and never the debug key', () => {
    expect(buildScript).toContain('System.getenv("SATGLASS_KEYSTORE_FILE")');
    expect(buildScript).not.toMatch(/debug/i);
  });
});

describe('MainActivity', () => {
  it('starts the component that index.js registers', () => {
    expect(mainActivity).toContain(`String = "${readJson('app.json').name}"`);
  });

  it('sets FLAG_SECURE', () => {
    expect(mainActivity).toContain('addFlags(WindowManager.LayoutParams.FLAG_SECURE)');
  });
});
