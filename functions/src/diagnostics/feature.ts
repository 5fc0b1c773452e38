import type { Feature } from '@lichthof/functions/core/feature';
import { reportCrash } from './reportCrash';

export const diagnosticsFeature: Feature = { operations: { reportCrash } };
