import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withDangerousMod,
} from 'expo/config-plugins';

const PACKAGE_NAME = 'app.fettle.health';
const CLASS_NAME = 'PermissionsRationaleActivity';

function buildActivitySource(privacyUrl: string): string {
  return `package ${PACKAGE_NAME}

import android.app.Activity
import android.content.Intent
import android.net.Uri
import android.os.Bundle

class ${CLASS_NAME} : Activity() {
  override fun onCreate(savedInstanceState: Bundle?) {
    super.onCreate(savedInstanceState)
    startActivity(Intent(Intent.ACTION_VIEW, Uri.parse(${JSON.stringify(privacyUrl)})))
    finish()
  }
}
`;
}

/** Android 13 and older start this activity directly. */
const ACTIVITY = {
  $: {
    'android:name': `${PACKAGE_NAME}.${CLASS_NAME}`,
    'android:exported': 'true' as const,
    'android:theme': '@android:style/Theme.NoDisplay',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** Android 14 and newer refuse a permission request from an app without this intent filter. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': `${PACKAGE_NAME}.ViewPermissionUsageActivity`,
    'android:exported': 'true' as const,
    'android:targetActivity': ACTIVITY.$['android:name'],
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

/** A repeated prebuild receives the manifest that the previous one wrote. */
function upsertElement<Element extends { $?: { 'android:name': string } }>(
  elements: Element[] | undefined,
  element: NoInfer<Element>,
): Element[] {
  const name = element.$?.['android:name'];
  return [...(elements ?? []).filter((other) => other.$?.['android:name'] !== name), element];
}

/**
 * Opens `privacyUrl` from the privacy policy link in Health Connect. It replaces the plugin of
 * react-native-health-connect, whose link opens the app's current screen.
 */
export const withHealthConnectRationale: ConfigPlugin<string> = (config, privacyUrl) => {
  const configWithManifest = withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return manifestConfig;
  });
  return withDangerousMod(configWithManifest, [
    'android',
    async (projectConfig) => {
      const { platformProjectRoot } = projectConfig.modRequest;
      const directory = join(platformProjectRoot, 'app/src/main/java', ...PACKAGE_NAME.split('.'));
      await mkdir(directory, { recursive: true });
      await writeFile(join(directory, `${CLASS_NAME}.kt`), buildActivitySource(privacyUrl));
      return projectConfig;
    },
  ]);
};
