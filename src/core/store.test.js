import { projectsActions, selectProject } from '@core/projects'

import { startApp, until } from '../../test/support/app'

test('a fault in one domain is reported and that domain starts again, while the others carry on', async () => {
  const backend = await global.startBackend()
  try {
    const user = await backend.addUser()
    const project = backend.addProject(user)
    const fault = new Error('The native module is missing')
    const requestPermission = jest.fn(async () => true).mockImplementationOnce(() => { throw fault })
    const app = await startApp({ backend, user, device: { notifications: { requestPermission } } })
    const open = () => app.dispatch(projectsActions.opened({ projectId: project.id }))

    open()
    await until(() => app.faults.length > 0)
    expect(app.faults.splice(0)).toEqual([fault])
    await app.until(state => selectProject(state, project.id).songs)

    await until(() => open() && requestPermission.mock.calls.length === 2)
    app.stop()
  } finally {
    await backend.stop()
  }
})
