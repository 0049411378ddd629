import '@shopify/flash-list/jestSetup'
import { configure } from '@testing-library/react-native'
import 'react-native-gesture-handler/jestSetup'

// Each of these libraries ships the mock for its own native module.
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'))
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'))

// The first render of a test file loads the app's modules, which takes seconds on a busy machine.
configure({ asyncUtilTimeout: 15000 })
