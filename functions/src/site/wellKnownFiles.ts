import { APP_LINK_PATH_PREFIXES, BUNDLE_ID } from '@lichthof/domain/core/appIdentity';
import type { SiteSettings } from '@lichthof/functions/services/services';

/** The files with which iOS and Android verify that this origin's links may open the app. */
export const WELL_KNOWN_FILES: Record<string, (site: SiteSettings) => object> = {
  '/.well-known/apple-app-site-association': ({ appleTeamId }) => ({
    applinks: {
      details: [
        {
          appIDs: [`${appleTeamId}.${BUNDLE_ID}`],
          components: APP_LINK_PATH_PREFIXES.map((prefix) => ({ '/': `${prefix}*` })),
        },
      ],
    },
  }),
  '/.well-known/assetlinks.json': ({ androidCertificateFingerprint }) => [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: BUNDLE_ID,
        sha256_cert_fingerprints: [androidCertificateFingerprint],
      },
    },
  ],
};
