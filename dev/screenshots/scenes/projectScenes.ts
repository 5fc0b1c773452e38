import { createLoadStateScenes } from '@lichthof/dev/screenshots/loadStateScenes';
import type { Scene, Step } from '@lichthof/dev/screenshots/scene';
import { fillField, pressControl } from '@lichthof/dev/screenshots/steps/controls';
import { goOffline } from '@lichthof/dev/screenshots/steps/networkSteps';
import { openProjects, type ProjectScope } from '@lichthof/dev/screenshots/steps/projectSteps';

const LONGEST_TITLE = /Längstes Projekt/;

function openProject(title: RegExp, scope: ProjectScope, nextStep?: Step): Step {
  return async (context) => {
    await openProjects(context, scope);
    await pressControl(context.page, title);
    await nextStep?.(context);
  };
}

function filterByOwnInstitution(name: RegExp): Step {
  return async (context) => {
    await openProjects(context);
    await pressControl(context.page, name);
  };
}

export const PROJECT_SCENES: Scene[] = [
  { name: 'projects', login: 'lena', open: openProjects },
  { name: 'projects-mine', login: 'lena', open: (context) => openProjects(context, 'mine') },
  { name: 'projects-applied', login: 'lena', open: (context) => openProjects(context, 'applied') },
  { name: 'projects-mine-empty', login: 'newcomer', open: (context) => openProjects(context, 'mine') },
  { name: 'projects-applied-empty', login: 'newcomer', open: (context) => openProjects(context, 'applied') },
  { name: 'projects-no-match', login: 'newcomer', open: filterByOwnInstitution(/^Uni.* Rostock$/) },
  { name: 'projects-longest', login: 'longestPartner', open: filterByOwnInstitution(/^[^·]*Mannheim$/) },
  { name: 'projects-applied-longest', login: 'longestPartner', open: (context) => openProjects(context, 'applied') },
  ...createLoadStateScenes({ name: 'projects', login: 'lena', open: openProjects }),
  {
    name: 'projects-skill-filter',
    login: 'lena',
    async open(context) {
      await openProjects(context);
      await context.page.getByText('Mensa-Radar').waitFor();
      await pressControl(context.page, context.texts.projects.filter.skill);
    },
  },
  { name: 'project', login: 'lena', open: openProject(/Mensa-Radar/, 'discover') },
  {
    name: 'project-offline',
    login: 'lena',
    open: openProject(/Mensa-Radar/, 'discover', ({ page }) => goOffline(page)),
  },
  {
    name: 'project-apply',
    login: 'lena',
    open: openProject(/Mensa-Radar/, 'discover', async ({ page, texts }) => {
      await pressControl(page, texts.projects.apply.action);
      await fillField(
        page,
        texts.projects.apply.pitch,
        'Ich stehe jeden Tag in dieser Schlange und baue euch gern die Prognose.',
      );
    }),
  },
  { name: 'project-longest', login: 'longestPartner', open: openProject(LONGEST_TITLE, 'applied') },
  { name: 'project-applications-longest', login: 'longest', open: openProject(LONGEST_TITLE, 'mine') },
  {
    name: 'project-edit-longest',
    login: 'longest',
    open: openProject(LONGEST_TITLE, 'mine', ({ page, texts }) => pressControl(page, texts.common.edit)),
  },
  {
    name: 'project-applications-empty',
    login: 'tarek',
    open: openProject(/Mensa-Radar/, 'mine', ({ page, texts }) =>
      pressControl(page, texts.projects.detail.applications, 'tab'),
    ),
  },
  {
    name: 'project-applications-decided',
    login: 'paul',
    open: openProject(/Wetterballon/, 'mine', ({ page, texts }) =>
      pressControl(page, texts.projects.detail.applications, 'tab'),
    ),
  },
  ...createLoadStateScenes({
    name: 'project-applications',
    login: 'lena',
    isLive: true,
    async prepare(context) {
      await openProjects(context);
      await context.page.getByText('Mensa-Radar').waitFor();
    },
    open: ({ page }) => pressControl(page, /Solar-Lastenrad/),
  }),
  { name: 'project-pending', login: 'lena', open: openProject(/Erste Generation/, 'applied') },
  { name: 'project-accepted', login: 'lena', open: openProject(/Lernpavillon/, 'applied') },
  {
    name: 'project-team-chat',
    login: 'lena',
    open: openProject(/Lernpavillon/, 'applied', ({ page, texts }) => pressControl(page, texts.projects.teamChat)),
  },
  { name: 'project-applications', login: 'lena', open: openProject(/Solar-Lastenrad/, 'mine') },
  {
    name: 'project-last-role',
    login: 'lena',
    open: openProject(/Solar-Lastenrad/, 'mine', ({ page, texts }) => pressControl(page, texts.projects.review.accept)),
  },
  {
    name: 'project-reopen',
    login: 'paul',
    open: openProject(/Wetterballon/, 'mine', async ({ page, texts }) => {
      await pressControl(page, texts.common.options);
      await pressControl(page, texts.projects.reopen.action);
    }),
  },
  {
    name: 'project-edit',
    login: 'lena',
    open: openProject(/Solar-Lastenrad/, 'mine', ({ page, texts }) => pressControl(page, texts.common.edit)),
  },
  {
    name: 'project-create-invalid',
    login: 'lena',
    async open(context) {
      await openProjects(context);
      await pressControl(context.page, context.texts.projects.create);
      await pressControl(context.page, context.texts.projects.form.publish);
    },
  },
];
