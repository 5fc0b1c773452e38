import type { Page } from 'playwright-core';
import { goOffline, type Scene, type SceneContext } from './scene';

// Firestore's channel and the functions. The reachability check is left out, so the phone stays online.
const DATA_REQUEST_PATTERN = /google\.firestore\.v1\.Firestore|\/europe-west3\/(?!publicSite)/;
const FAILURE_TIMEOUT_MS = 60_000;

/** Leaves every later data request unanswered, which shows the loading state. */
export async function stallBackend(page: Page): Promise<void> {
  await page.route(DATA_REQUEST_PATTERN, () => undefined);
}

export async function failBackend(page: Page): Promise<void> {
  await page.route(DATA_REQUEST_PATTERN, (route) => route.abort());
}

interface LoadingScreen extends Required<Scene> {
  /** Navigates to the screen from which `open` leads to this one. It runs while the backend still answers. */
  prepare?: (context: SceneContext) => Promise<unknown>;
  /** A live list or document has no error state: it shows the offline state and recovers by itself. */
  isLive?: boolean;
}

/** Returns the scenes `<name>-loading`, `<name>-offline` and `<name>-error` of a screen that loads data. */
export function createLoadStateScenes({ name, login, prepare, open, isLive }: LoadingScreen): Scene[] {
  function createScene(state: string, interruptBackend: (page: Page) => Promise<void>): Required<Scene> {
    return {
      name: `${name}-${state}`,
      login,
      async open(context) {
        await prepare?.(context);
        await interruptBackend(context.page);
        await open(context);
      },
    };
  }

  const scenes = [createScene('loading', stallBackend), createScene('offline', goOffline)];
  if (isLive) return scenes;
  const errorScene = createScene('error', failBackend);
  async function openErrorScene(context: SceneContext): Promise<void> {
    await errorScene.open(context);
    const errorTitle = context.page.getByText(context.texts.common.loadFailed.title).filter({ visible: true });
    await errorTitle.waitFor({ timeout: FAILURE_TIMEOUT_MS });
  }
  return [...scenes, { ...errorScene, open: openErrorScene }];
}
