import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../components/core/Button'
import { Screen } from '../components/core/Screen'
import { ScreenHeader } from '../components/core/ScreenHeader'
import { ScreenScrollView } from '../components/core/ScreenScrollView'
import { Text } from '../components/core/Text'
import { FinishIllustration } from '../components/guide/FinishIllustration'
import { GuideStep } from '../components/guide/GuideStep'
import { LookIllustration } from '../components/guide/LookIllustration'
import { SmellIllustration } from '../components/guide/SmellIllustration'
import { TasteIllustration } from '../components/guide/TasteIllustration'
import { TastingPractices } from '../components/guide/TastingPractices'
import { SPACING } from '../style/tokens'

const STEPS = [
  { name: 'look', Illustration: LookIllustration, entryIds: ['criterion.clarity', 'criterion.hue', 'term.tastingCup'] },
  { name: 'smell', Illustration: SmellIllustration, entryIds: ['criterion.aromaIntensity', 'criterion.aromaCodes'] },
  {
    name: 'taste',
    Illustration: TasteIllustration,
    entryIds: ['criterion.sweetness', 'criterion.acidityFelt', 'criterion.umami'],
  },
  { name: 'finish', Illustration: FinishIllustration, entryIds: ['criterion.aftertaste', 'term.kire'] },
]

export function TastingGuideScreen({ navigation }) {
  const { t } = useTranslation()

  return (
    <Screen>
      <ScreenHeader title={t('guide.title')} onBack={navigation.goBack} />
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Text variant='quote'>{t('guide.intro')}</Text>
        <TastingPractices />
        {STEPS.map(({ name, Illustration, entryIds }, index) => (
          <GuideStep key={name} name={name} number={index + 1} illustration={<Illustration />} entryIds={entryIds} />
        ))}
        <View style={styles.closing}>
          <Text variant='title' role='heading'>
            {t('guide.closing.title')}
          </Text>
          <Text>{t('guide.closing.body')}</Text>
          <Button
            variant='secondary'
            label={t('guide.closing.openGlossary')}
            onPress={() => navigation.navigate('Glossary')}
          />
        </View>
      </ScreenScrollView>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { gap: SPACING.xl },
  closing: { gap: SPACING.md },
})
