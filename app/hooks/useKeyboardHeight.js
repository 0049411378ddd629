import { useKeyboardState } from 'react-native-keyboard-controller'

// useKeyboardState keeps the selector of the first render, so the selector must not depend on props.
const selectHeight = state => (state.isVisible ? state.height : 0)

export function useKeyboardHeight() {
  return useKeyboardState(selectHeight)
}
