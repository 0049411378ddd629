import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { formatLastExport } from '../backup/backupLabels'
import { Banner } from '../components/core/Banner'
import { Screen } from '../components/core/Screen'
import { ScreenFooter } from '../components/core/ScreenFooter'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { ScreenScrollView } from '../components/core/ScreenScrollView'
import { DeleteAllDialog } from '../components/settings/DeleteAllDialog'
import { PreferenceRow } from '../components/settings/PreferenceRow'
import { SettingsRow } from '../components/settings/SettingsRow'
import { SettingsSection } from '../components/settings/SettingsSection'
import { usePreferences } from '../context/PreferencesContext'
import { APPEARANCE_OPTIONS, LANGUAGE_OPTIONS } from '../domain/preferences'

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation()
  const { lastExportedAt } = usePreferences().preferences
  const [deletionStatus, setDeletionStatus] = useState('idle')

  // Leaving also removes the notice of a deletion, which an import would make untrue.
  function openScreen(name, params) {
    setDeletionStatus('idle')
    navigation.navigate(name, params)
  }

  return (
    <Screen>
      <ScreenHeader title={t('common.settings')} onBack={navigation.goBack} />
      <ScreenScrollView hasFooter={deletionStatus === 'done'}>
        <SettingsSection title={t('settings.section.backup')}>
          <SettingsRow
            icon='archive-arrow-up-outline'
            label={t('settings.exportBackup')}
            description={formatLastExport(t, lastExportedAt)}
            onPress={() => openScreen('BackupExport', { format: 'zip' })}
          />
          <SettingsRow
            icon='archive-arrow-down-outline'
            label={t('settings.importBackup')}
            description={t('settings.importBackupDescription')}
            onPress={() => openScreen('BackupImport')}
          />
          <SettingsRow
            icon='table-large'
            label={t('settings.exportCsv')}
            description={t('settings.exportCsvDescription')}
            onPress={() => openScreen('BackupExport', { format: 'csv' })}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.section.display')}>
          <PreferenceRow icon='theme-light-dark' name='appearance' values={APPEARANCE_OPTIONS} />
          <PreferenceRow icon='translate' name='language' values={LANGUAGE_OPTIONS} />
        </SettingsSection>
        <SettingsSection title={t('settings.section.reference')}>
          <SettingsRow icon='compass-outline' label={t('settings.guide')} onPress={() => openScreen('TastingGuide')} />
          <SettingsRow icon='book-alphabet' label={t('settings.glossary')} onPress={() => openScreen('Glossary')} />
          <SettingsRow icon='information-outline' label={t('settings.about')} onPress={() => openScreen('About')} />
        </SettingsSection>
        <SettingsSection>
          <SettingsRow
            isDestructive
            icon='trash-can-outline'
            label={t('settings.deleteAll.label')}
            onPress={() => setDeletionStatus('confirming')}
          />
        </SettingsSection>
      </ScreenScrollView>
      {deletionStatus === 'done' && (
        <ScreenFooter>
          <Banner tone='notice' message={t('settings.deleteAll.done')} />
        </ScreenFooter>
      )}
      <DeleteAllDialog
        isVisible={deletionStatus === 'confirming'}
        onDeleted={() => setDeletionStatus('done')}
        onDismiss={() => setDeletionStatus('idle')}
      />
    </Screen>
  )
}
