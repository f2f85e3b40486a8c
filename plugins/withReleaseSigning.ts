import { CodeGenerator, withAppBuildGradle, type ConfigPlugin } from 'expo/config-plugins';

/** Gradle reads the variables as it builds, so no secret is written into the generated project. */
const SIGNING = `def eyotUnset = ['EYOT_KEYSTORE', 'EYOT_KEYSTORE_PASSWORD', 'EYOT_KEY_ALIAS', 'EYOT_KEY_PASSWORD']
    .findAll { !System.getenv(it) }
if (eyotUnset.isEmpty()) {
    def eyotKey = android.signingConfigs.create('release')
    eyotKey.storeFile = file(System.getenv('EYOT_KEYSTORE'))
    eyotKey.storePassword = System.getenv('EYOT_KEYSTORE_PASSWORD')
    eyotKey.keyAlias = System.getenv('EYOT_KEY_ALIAS')
    eyotKey.keyPassword = System.getenv('EYOT_KEY_PASSWORD')
    android.buildTypes.release.signingConfig = eyotKey
} else if (System.getenv('EYOT_DEBUG_KEY') != '1') {
    // The debug key is public, so anyone could sign an update to a release that carries it.
    gradle.taskGraph.whenReady { graph ->
        if (graph.hasTask(':app:packageRelease') || graph.hasTask(':app:bundleRelease')) {
            throw new GradleException(
                'Set ' + eyotUnset.join(', ') + ' to sign a release, or EYOT_DEBUG_KEY=1 for a build that only you will install.')
        }
    }
}`;

export function addReleaseSigning(buildGradle: string): string {
  return CodeGenerator.mergeContents({
    src: buildGradle,
    newSrc: SIGNING,
    tag: 'eyot-release-signing',
    anchor: /^dependencies \{/,
    offset: 0,
    comment: '//',
  }).contents;
}

const withReleaseSigning: ConfigPlugin = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = addReleaseSigning(mod.modResults.contents);
    return mod;
  });

export default withReleaseSigning;
