import { accountDataFeature } from './accountData/feature';
import { accountsFeature } from './accounts/feature';
import { clockFeature } from './clock/feature';
import { chatFeature } from './chat/feature';
import { contentFeature } from './content/feature';
import type { Feature } from './core/feature';
import { diagnosticsFeature } from './diagnostics/feature';
import { feedFeature } from './feed/feature';
import { marketFeature } from './market/feature';
import { mediaFeature } from './media/feature';
import { moderationFeature } from './moderation/feature';
import { notificationsFeature } from './notifications/feature';
import { projectsFeature } from './projects/feature';
import { pollsFeature } from './polls/feature';
import { savedFeature } from './saved/feature';
import { searchFeature } from './search/feature';
import { siteFeature } from './site/feature';

export const FEATURES: Feature[] = [
  accountDataFeature,
  accountsFeature,
  clockFeature,
  chatFeature,
  contentFeature,
  diagnosticsFeature,
  feedFeature,
  marketFeature,
  mediaFeature,
  moderationFeature,
  notificationsFeature,
  projectsFeature,
  pollsFeature,
  savedFeature,
  searchFeature,
  siteFeature,
];
