import { render, screen, userEvent, waitFor } from '@testing-library/react-native'
import { App } from '../../App'
import { createFakeRepository } from './fakeRepository'
import { createFakeServices } from './fakeServices'

/**
 * Returns fake `services`, a `repository` on the same storage for arranging and asserting, and a `user`.
 * `options` are those of createFakeServices.
 */
export async function createTestContext(options) {
  const services = createFakeServices(options)
  return { services, repository: await createFakeRepository(services), user: userEvent.setup() }
}

/** Renders the whole app. `routes`, each `{ name, params }`, are stacked on the tabs. */
export async function renderApp(services, ...routes) {
  services.splashScreen.hide.mockClear()
  const initialNavigationState = { index: routes.length, routes: [{ name: 'Tabs' }, ...routes] }
  await render(<App services={services} initialNavigationState={initialNavigationState} />)
  await waitFor(() => expect(services.splashScreen.hide).toHaveBeenCalled())
}

/** Ends the app as the system does, with no chance to write, and launches it again on the same storage. */
export async function relaunchApp(services) {
  services.connection.setStorageFull(true)
  const deleteFile = jest.spyOn(services.fileSystem, 'deleteFile').mockResolvedValue()
  const removeItem = jest.spyOn(services.keyValueStore, 'removeItem').mockResolvedValue()
  await screen.unmount()
  await new Promise(resolve => setTimeout(resolve))
  deleteFile.mockRestore()
  removeItem.mockRestore()
  services.connection.setStorageFull(false)
  await renderApp(services)
}

/** Waits for the control with `role` and `name`, and presses it. */
export async function pressControl(role, name) {
  await userEvent.press(await screen.findByRole(role, { name }))
}

export function pressButton(name) {
  return pressControl('button', name)
}
