import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { LicenseList } from '../components/about/LicenseList'
import { LicenseSheet } from '../components/about/LicenseSheet'
import { Screen } from '../components/core/Screen'
import { ScreenHeader } from '../components/core/ScreenHeader'

export function LicensesScreen({ navigation }) {
  const { t } = useTranslation()
  // The entry outlives the sheet's visibility, so that its text stays during the closing animation.
  const [selectedEntry, setSelectedEntry] = useState(null)
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  function openEntry(entry) {
    setSelectedEntry(entry)
    setIsSheetVisible(true)
  }

  return (
    <Screen>
      <ScreenHeader title={t('about.licenses.title')} onBack={navigation.goBack} />
      <LicenseList onSelect={openEntry} />
      <LicenseSheet isVisible={isSheetVisible} entry={selectedEntry} onDismiss={() => setIsSheetVisible(false)} />
    </Screen>
  )
}
