import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useSakeForm } from '../../hooks/useSakeForm'
import { FormLayout } from '../core/FormLayout'
import { Screen } from '../core/Screen'
import { ScreenHeader } from '../core/ScreenHeader'
import { DiscardDialog } from '../form/DiscardDialog'
import { Field } from '../form/Field'
import { SaveButton } from '../form/SaveButton'
import { WriteStatus } from '../form/WriteStatus'
import { PhotoInput } from '../photo/PhotoInput'
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet'
import { BrandNameField } from './BrandNameField'
import { DuplicateSakeDialog } from './DuplicateSakeDialog'
import { SakeFields } from './SakeFields'

/** The props are the options of useSakeForm. */
export function SakeForm(props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sakeForm = useSakeForm(props)
  const { form, photoPicker, submission, duplicate } = sakeForm
  const [isPhotoSheetVisible, setIsPhotoSheetVisible] = useState(false)

  return (
    <FormProvider {...form}>
      <Screen>
        <ScreenHeader
          title={props.storedSake ? t('sake.edit.editTitle') : t('sake.edit.createTitle')}
          onClose={navigation.goBack}
        />
        <FormLayout
          footer={
            <>
              <WriteStatus recordForm={sakeForm} />
              <SaveButton recordForm={sakeForm} label={t('common.save')} />
            </>
          }
        >
          <BrandNameField onUnnamed={() => setIsPhotoSheetVisible(form.getValues('photos').length === 0)} />
          <Field title={t('sake.field.photos.label')} titleVariant='bodyBold' hint={t('sake.field.photos.hint')}>
            <PhotoInput hasCover photoPicker={photoPicker} onAdd={() => setIsPhotoSheetVisible(true)} />
          </Field>
          <SakeFields />
        </FormLayout>
      </Screen>
      <PhotoSourceSheet
        isVisible={isPhotoSheetVisible}
        photoPicker={photoPicker}
        onDismiss={() => setIsPhotoSheetVisible(false)}
      />
      <DiscardDialog leaveGuard={sakeForm.leaveGuard} onDiscard={sakeForm.discardChanges} />
      {duplicate.sake && (
        <DuplicateSakeDialog
          sake={duplicate.sake}
          onOpenExisting={duplicate.open}
          onSaveAnyway={() => submission.run({ isDuplicateAllowed: true })}
          onDismiss={duplicate.dismiss}
        />
      )}
    </FormProvider>
  )
}
