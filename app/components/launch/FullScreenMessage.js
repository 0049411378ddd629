import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useAnnouncement } from '../../hooks/useAnnouncement'
import { Button } from '../core/Button'
import { MessageState } from '../core/MessageState'
import { Screen } from '../core/Screen'

/** A message with one action, for the screens that are shown instead of the navigator. */
export function FullScreenMessage({ icon, title, message, actionLabel, onAction }) {
  const insets = useSafeAreaInsets()
  useAnnouncement(title)

  return (
    <Screen style={{ paddingTop: insets.top }}>
      <MessageState icon={icon} title={title} message={message}>
        <Button label={actionLabel} onPress={onAction} />
      </MessageState>
    </Screen>
  )
}
