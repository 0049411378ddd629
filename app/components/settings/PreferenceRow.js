import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePreferences } from '../../context/PreferencesContext'
import { OptionSheet } from '../core/OptionSheet'
import { SettingsRow } from './SettingsRow'

/** Shows the preference `name` and offers its `values` in a sheet. */
export function PreferenceRow({ icon, name, values }) {
  const { t } = useTranslation()
  const { preferences, setPreference } = usePreferences()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const label = t(`settings.${name}.label`)
  const formatValue = value => t(`settings.${name}.values.${value}`)

  function selectValue(value) {
    setPreference(name, value)
    setIsSheetVisible(false)
  }

  return (
    <>
      <SettingsRow
        icon={icon}
        label={label}
        description={formatValue(preferences[name])}
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={label}
        options={values.map(value => ({ value, label: formatValue(value) }))}
        selectedValues={[preferences[name]]}
        onSelect={selectValue}
        onDismiss={() => setIsSheetVisible(false)}
      />
    </>
  )
}
