import { renderHook } from '@testing-library/react-native'
import { useKeepAwake as useExpoKeepAwake } from 'expo-keep-awake'
import { useKeepAwake } from '../../app/services/useKeepAwake'

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }))

test('requests a lock of its own whose failed release is ignored', async () => {
  await renderHook(useKeepAwake)

  expect(useExpoKeepAwake).toHaveBeenCalledWith(undefined, { suppressDeactivateWarnings: true })
})
