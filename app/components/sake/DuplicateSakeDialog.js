import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { formatOrigin, formatType } from '../../domain/labels'
import { SPACING } from '../../style/tokens'
import { Button } from '../core/Button'
import { Card } from '../core/Card'
import { Dialog } from '../core/Dialog'
import { Text } from '../core/Text'
import { SakeThumbnail } from './SakeThumbnail'

export function DuplicateSakeDialog({ sake, onOpenExisting, onSaveAnyway, onDismiss }) {
  const { t } = useTranslation()

  return (
    <Dialog
      isVisible
      title={t('sake.duplicate.title')}
      message={t('sake.duplicate.message')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button label={t('sake.duplicate.openExisting')} onPress={onOpenExisting} />
          <Button variant='outlined' label={t('sake.duplicate.saveAnyway')} onPress={onSaveAnyway} />
          <Button variant='text' label={t('common.discard.cancel')} onPress={onDismiss} />
        </>
      }
    >
      <Card style={styles.match}>
        <SakeThumbnail sake={sake} width={52} />
        <View style={styles.details}>
          <Text variant='heading' numberOfLines={2}>
            {sake.brandName}
          </Text>
          <Text variant='labelBold' color='primary'>
            {formatType(t, sake.type)}
          </Text>
          <Text variant='label' color='textMuted' numberOfLines={2}>
            {formatOrigin(t, sake)}
          </Text>
        </View>
      </Card>
    </Dialog>
  )
}

const styles = StyleSheet.create({
  match: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  details: { flex: 1 },
})
