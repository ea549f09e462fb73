import { LinkDetailPage } from '@pages/link-detail'
import { NewLinkPage } from '@pages/new-link'
import { PlayerPage } from '@pages/player'
import { ProjectPage } from '@pages/project'
import { ProjectsPage } from '@pages/projects'
import { SettingsPage } from '@pages/settings'
import { TransitionsPage } from '@pages/transitions'

export const routes = [
  { path: '/', Component: ProjectsPage },
  { path: '/projects/:projectId', Component: ProjectPage },
  { path: '/projects/:projectId/transitions', Component: TransitionsPage },
  { path: '/projects/:projectId/links/new', Component: NewLinkPage },
  { path: '/projects/:projectId/links/:linkId', Component: LinkDetailPage },
  { path: '/player', Component: PlayerPage },
  { path: '/settings', Component: SettingsPage }
]
