import { Router } from 'express';
import type { Settings } from '../config/settings';

/** Links that open the phone app. AndroidManifest.xml lists the same prefixes. */
const APP_LINK_PATH_PREFIXES = [
  '/teams/',
  '/join/',
  '/magic-link/',
  '/reset-password/',
  '/confirm-email/',
  '/payment-return/',
];

function buildAppleAssociation({ APPLE_APP_ID }: Settings) {
  const appIDs = APPLE_APP_ID ? [APPLE_APP_ID] : [];
  const components = APP_LINK_PATH_PREFIXES.map(prefix => ({ '/': `${prefix}*` }));
  return { applinks: { details: [{ appIDs, components }] }, webcredentials: { apps: appIDs } };
}

function buildAndroidAssociation({ ANDROID_APP_ID, ANDROID_CERT_FINGERPRINTS }: Settings) {
  if (!ANDROID_CERT_FINGERPRINTS) return [];
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: ANDROID_APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}

/** The association files with which iOS and Android verify that this server's links open the app. */
export const createAppLinkRouter = (settings: Settings) =>
  Router()
    .get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json(buildAppleAssociation(settings));
    })
    .get('/.well-known/assetlinks.json', (_request, response) => {
      response.json(buildAndroidAssociation(settings));
    });
