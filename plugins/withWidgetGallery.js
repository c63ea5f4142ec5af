const { writeFileSync } = require('node:fs');
const { join } = require('node:path');

const { AndroidConfig, IOSConfig, withStringsXml, withXcodeProject } = require('expo/config-plugins');

const gallery = require('./gallery.json');

const { en, ...translations } = gallery;
const TARGET = 'ExpoWidgetsTarget';
const CATALOGUE = 'Localizable.xcstrings';

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

/** SwiftUI looks the English names up in the extension's own bundle. */
const withStringCatalogue = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const entries = Object.entries(en).map(([key, english]) => [
      english,
      { localizations: mapValues(gallery, (words) => ({ stringUnit: { state: 'translated', value: words[key] } })) },
    ]);
    const catalogue = { sourceLanguage: 'en', strings: Object.fromEntries(entries), version: '1.0' };
    writeFileSync(join(mod.modRequest.platformProjectRoot, TARGET, CATALOGUE), JSON.stringify(catalogue, null, 2));

    if (project.hasFile(CATALOGUE)) return mod;
    for (const language of Object.keys(translations)) project.addKnownRegion(`"${language}"`);
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, TARGET);
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    const file = project.addFile(CATALOGUE, project.findPBXGroupKey({ name: TARGET }), {
      lastKnownFileType: 'text.json.xcstrings',
    });
    Object.assign(file, { uuid: project.generateUuid(), target: targetUuid, group: 'Resources' });
    project.addToPbxBuildFileSection(file);
    project.addToPbxResourcesBuildPhase(file);
    return mod;
  });

/** The descriptions' names are those that react-native-android-widget gives them. */
const androidStrings = (words) => ({
  widget_bloom_label: words.bloom,
  widget_bloom_description: words.bloom_about,
  widget_tasks_label: words.today,
  widget_tasks_description: words.today_about,
});

function withAndroidStrings(config) {
  const locales = mapValues(translations, (words) => ({ android: androidStrings(words) }));
  return withStringsXml({ ...config, locales }, (mod) => {
    for (const [name, value] of Object.entries(androidStrings(en))) {
      // The library marks its strings as untranslatable.
      AndroidConfig.Strings.removeStringItem(name, mod.modResults);
      AndroidConfig.Strings.setStringItem([{ $: { name }, _: value }], mod.modResults);
    }
    return mod;
  });
}

/** The widgets' names in the system's gallery, in the system's language. */
module.exports = (config) => withAndroidStrings(withStringCatalogue(config));
