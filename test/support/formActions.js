import { act, fireEvent, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { pressButton, pressControl } from './renderApp'

/** Replaces the text of the field named `label`, as pasting does. */
export async function fillField(label, text) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
}

export const pressTab = name => pressControl('tab', name)
export const pressRadio = name => pressControl('radio', name)
export const pressCheckbox = name => pressControl('checkbox', name)

export async function pressCheckboxes(names) {
  for (const name of names) await pressCheckbox(name)
}

export async function addPhotoFrom(source) {
  await pressButton('Add photo')
  await pressButton(source)
}

/** Sends `state` to every AppState listener that has been added. React Native's Jest preset mocks the module. */
export function changeAppState(state) {
  const listeners = AppState.addEventListener.mock.calls
    .filter(([type]) => type === 'change')
    .map(([, listener]) => listener)
  return act(async () => listeners.forEach(listener => listener(state)))
}

/** Holds back every transaction, as a slow disk does, and returns the function that lets them run. */
export function delayWrites(connection) {
  const { promise, resolve } = Promise.withResolvers()
  const { withTransactionAsync } = connection
  connection.withTransactionAsync = task => promise.then(() => withTransactionAsync(task))
  return () => act(async () => resolve())
}
