import Rocket from 'lucide-react-native/icons/rocket';
import type { Project } from '@lichthof/domain/projects/projects';
import { FORM_OPTIONS, type Routes, type Tab } from './routeTypes';

export interface ProjectParams {
  ProjectDetail: { projectId: string };
  CreateProject: undefined;
  EditProject: { project: Project };
}

export const PROJECTS_TAB: Tab = {
  name: 'Projects',
  titleKey: 'projects.tab',
  icon: Rocket,
  getComponent: () => require('@/screens/projects/ProjectsScreen').ProjectsScreen,
};

export const PROJECT_ROUTES: Routes<ProjectParams> = {
  ProjectDetail: { getComponent: () => require('@/screens/projects/ProjectDetailScreen').ProjectDetailScreen },
  CreateProject: {
    getComponent: () => require('@/screens/projects/CreateProjectScreen').CreateProjectScreen,
    options: FORM_OPTIONS,
  },
  EditProject: {
    getComponent: () => require('@/screens/projects/EditProjectScreen').EditProjectScreen,
    options: FORM_OPTIONS,
  },
};
