import type { Feature } from '@lichthof/functions/core/feature';
import { publicSite } from './publicSite';

export const siteFeature: Feature = { httpHandlers: { publicSite } };
