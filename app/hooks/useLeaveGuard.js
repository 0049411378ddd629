import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useRef, useState } from 'react'

/**
 * While `shouldConfirm`, holds back any navigation away from the screen (close button, back swipe, Android back) as
 * `blockedAction`. `dispatchUnguarded(action)` navigates without the question.
 */
export function useLeaveGuard(shouldConfirm) {
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] = useState(null)
  const isLeavingRef = useRef(false)

  usePreventRemove(shouldConfirm, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action)
    else setBlockedAction(data.action)
  })

  function dispatchUnguarded(action) {
    isLeavingRef.current = true
    navigation.dispatch(action)
  }

  return { blockedAction, dispatchUnguarded, clearBlockedAction: () => setBlockedAction(null) }
}
