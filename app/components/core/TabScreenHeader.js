import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { IconButton } from './IconButton'
import { ScreenHeader } from './ScreenHeader'

export function TabScreenHeader({ title }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const openSettings = () => navigation.navigate('Settings')

  return (
    <ScreenHeader
      title={title}
      actions={<IconButton icon='cog-outline' label={t('common.settings')} onPress={openSettings} />}
    />
  )
}
