/** The iOS bundle id and the Android package name. */
export const BUNDLE_ID = 'de.lichthof.app';

/** The paths under the public origin that open in the app instead of the browser. */
export const APP_LINK_PATH_PREFIXES = ['/sign-in', '/share/'];

export const FUNCTIONS_REGION = 'europe-west3';
