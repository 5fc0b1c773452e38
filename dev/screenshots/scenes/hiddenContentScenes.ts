import type { ShareTarget } from '@lichthof/domain/sharing/shareLinks';
import type { Scene } from '@lichthof/dev/screenshots/scene';
import { openOwnMarket } from '@lichthof/dev/screenshots/steps/marketSteps';
import { openProjects } from '@lichthof/dev/screenshots/steps/projectSteps';
import { openShareLink } from '@lichthof/dev/screenshots/steps/shareLinkSteps';
import { HIDDEN_LISTING_ID, HIDDEN_POST_ID, HIDDEN_PROJECT_ID } from '@lichthof/dev/seed/fixedIds';
import type { TestLoginName } from '@lichthof/dev/testLogins';

/** Returns the scenes `<type>-hidden`, which the owner sees, and `<type>-hidden-visitor`. */
function createHiddenItemScenes(target: ShareTarget, owner: TestLoginName): Scene[] {
  return [
    {
      name: `${target.type}-hidden`,
      login: owner,
      async open({ page, texts }) {
        await openShareLink(page, target);
        await page.getByText(texts.moderation.hide.notice).waitFor();
      },
    },
    {
      name: `${target.type}-hidden-visitor`,
      login: 'lena',
      async open({ page, texts }) {
        await openShareLink(page, target);
        await page.getByText(texts.common.gone.title).waitFor();
      },
    },
  ];
}

export const HIDDEN_CONTENT_SCENES: Scene[] = [
  ...createHiddenItemScenes({ type: 'post', id: HIDDEN_POST_ID }, 'marc'),
  ...createHiddenItemScenes({ type: 'listing', id: HIDDEN_LISTING_ID }, 'noah'),
  ...createHiddenItemScenes({ type: 'project', id: HIDDEN_PROJECT_ID }, 'noah'),
  { name: 'own-listings-hidden', login: 'noah', open: openOwnMarket },
  { name: 'projects-mine-hidden', login: 'noah', open: (context) => openProjects(context, 'mine') },
  { name: 'projects-applied-hidden', login: 'hannah', open: (context) => openProjects(context, 'applied') },
  {
    name: 'project-hidden-applicant',
    login: 'hannah',
    async open({ page, texts }) {
      await openShareLink(page, { type: 'project', id: HIDDEN_PROJECT_ID });
      await page.getByText(texts.common.gone.title).waitFor();
    },
  },
];
