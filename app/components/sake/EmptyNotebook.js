import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { TAB_BAR_CLEARANCE } from '../../style/tokens'
import { Button } from '../core/Button'
import { MessageState } from '../core/MessageState'

export function EmptyNotebook() {
  const { t } = useTranslation()
  const navigation = useNavigation()

  return (
    <MessageState
      title={t('sake.list.emptyTitle')}
      message={t('sake.list.emptyMessage')}
      bottomClearance={TAB_BAR_CLEARANCE}
    >
      <Button icon='plus' label={t('sake.add')} onPress={() => navigation.navigate('SakeEdit')} />
      <Button variant='text' label={t('sake.list.openGuide')} onPress={() => navigation.navigate('TastingGuide')} />
      <Button variant='text' label={t('sake.list.openImport')} onPress={() => navigation.navigate('BackupImport')} />
    </MessageState>
  )
}
