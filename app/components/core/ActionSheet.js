import { ScrollView } from 'react-native'
import { OptionRow } from './OptionRow'
import { Sheet } from './Sheet'

/** A sheet of `actions`, each `{ label, icon, isDestructive?, onPress }`. Choosing one dismisses the sheet. */
export function ActionSheet({ isVisible, title, actions, onDismiss }) {
  return (
    <Sheet isVisible={isVisible} title={title} onDismiss={onDismiss}>
      <ScrollView>
        {actions.map(({ label, icon, isDestructive, onPress }) => (
          <OptionRow
            key={label}
            label={label}
            icon={icon}
            color={isDestructive ? 'error' : 'text'}
            onPress={() => {
              onDismiss()
              onPress()
            }}
          />
        ))}
      </ScrollView>
    </Sheet>
  )
}
