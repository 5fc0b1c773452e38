import type { SearchScope } from '@lichthof/domain/search/search';
import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, SceneContext } from '@lichthof/dev/screenshots/scene';
import { fillField, findControl, pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';

async function openSearch({ page, texts }: SceneContext, scope: SearchScope, query: string): Promise<void> {
  await pressControl(page, texts.search.placeholders.post);
  await pressControl(page, texts.search.scopes[scope], 'tab');
  await fillField(page, texts.search.queryLabel, query);
}

function createResultsScene(name: string, scope: SearchScope, query: string, expectedText: RegExp): Scene {
  return {
    name,
    login: 'lena',
    async open(context) {
      await openSearch(context, scope, query);
      await context.page.getByText(expectedText).filter({ visible: true }).last().waitFor();
    },
  };
}

function createDetailLoadScenes(type: 'listing' | 'project', title: string): Scene[] {
  return createLoadStateScenes({
    name: `${type}-uncached`,
    login: 'lena',
    isLive: true,
    async prepare(context) {
      await openSearch(context, type, title);
      await findControl(context.page, title).waitFor();
    },
    open: ({ page }) => pressControl(page, title),
  });
}

async function scrollFeed({ page }: SceneContext): Promise<void> {
  await page.getByRole('link', { name: TEST_LOGINS.mira.displayName }).first().hover();
  await page.mouse.wheel(0, 400);
}

export const SEARCH_SCENES: Scene[] = [
  { name: 'search-start', login: 'lena', open: (context) => openSearch(context, 'all', '') },
  createResultsScene('search-all', 'all', 'analysis', /Forster/),
  createResultsScene('search-all-types', 'all', 'm', /Mensa-Radar/),
  createResultsScene('search-listings', 'listing', 'zoll', /Monitor/),
  createResultsScene('search-projects', 'project', 'design', /^design$/i),
  createResultsScene('search-people', 'user', 'sch', /^Sch$/),
  createResultsScene('search-longest', 'all', 'längste', /^Längste$/),
  createResultsScene('search-listings-longest', 'listing', 'längste', /^Längste$/),
  // Unlike a list, a search result gives the detail screen no copy of its item to show meanwhile.
  ...createDetailLoadScenes('listing', 'Cityrad'),
  ...createDetailLoadScenes('project', 'Mensa-Radar'),
  createResultsScene('search-empty', 'listing', 'Klavier', /Klavier/),
  { name: 'search-punctuation', login: 'lena', open: (context) => openSearch(context, 'all', '?!') },
  {
    name: 'search-recent',
    login: 'lena',
    async open(context) {
      const { page, texts } = context;
      await openSearch(context, 'all', '');
      for (const query of ['Fahrrad', 'Regelungstechnik', 'Analysis Forster']) {
        await fillField(page, texts.search.queryLabel, query);
        await page.keyboard.press('Enter');
        await page.locator('input:focus').waitFor({ state: 'detached' });
      }
      await pressControl(page, texts.search.clear);
    },
  },
  ...createLoadStateScenes({
    name: 'search',
    login: 'lena',
    prepare: (context) => openSearch(context, 'all', ''),
    open: ({ page, texts }) => fillField(page, texts.search.queryLabel, 'Analysis'),
  }),
  {
    name: 'search-group-members',
    login: 'lena',
    async open({ page, texts }) {
      await pressControl(page, texts.chat.tab, 'tab');
      await pressControl(page, texts.chat.group.new);
      await fillField(page, texts.search.queryLabel, TEST_LOGINS.mira.displayName);
      await pressControl(page, TEST_LOGINS.mira.displayName, 'checkbox');
    },
  },
  {
    name: 'search-button-scrolled',
    login: 'lena',
    async open(context) {
      await scrollFeed(context);
      await findControl(context.page, new RegExp(`^${context.texts.common.search}$`)).waitFor();
    },
  },
  {
    name: 'search-button-scrolled-offline',
    login: 'lena',
    async open(context) {
      await scrollFeed(context);
      await goOffline(context.page);
    },
  },
];
