import type { Page } from 'playwright-core';
import type { Scene, SceneContext, Step } from './scene';
import { failBackend, goOffline, stallBackend } from './steps/networkSteps';

const FAILURE_TIMEOUT_MS = 60_000;

interface LoadingScreen extends Required<Scene> {
  /** Navigates to the screen from which `open` leads to this one. It runs while the backend still answers. */
  prepare?: Step;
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
