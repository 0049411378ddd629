import { fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, Animated } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { insertSake, writePhotoFixture } from '../support/fixtures'
import { fillField } from '../support/formActions'
import { createTestContext, pressButton, renderApp } from '../support/renderApp'

// Reanimated reads the system setting once, when it loads.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}))

let services
let repository

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
  useReducedMotion.mockReturnValue(false)
  AccessibilityInfo.announceForAccessibility.mockClear()
})

async function renderSakeDetail(photoCount = 0) {
  const photos = Array.from({ length: photoCount }, () => writePhotoFixture(services.fileSystem))
  const sake = await insertSake(repository, { photos })
  await renderApp(services, { name: 'SakeDetail', params: { sakeId: sake.id } })
}

describe('a sheet', () => {
  async function openActionSheet() {
    await renderSakeDetail()
    await pressButton('More actions')
    await screen.findByRole('button', { name: 'Delete sake' })
  }

  test('hides the screen behind it from screen readers', async () => {
    await openActionSheet()

    expect(screen.queryByRole('button', { name: 'Add review' })).toBeNull()
  })

  test('exposes the screen again when it closes', async () => {
    await openActionSheet()

    await fireEvent(screen.getByTestId('modal'), 'accessibilityEscape')

    expect(await screen.findByRole('button', { name: 'Add review' })).toBeOnTheScreen()
  })

  test('keeps the screen hidden when it leads to a dialog', async () => {
    await openActionSheet()

    await pressButton('Delete sake')

    await screen.findByText('Delete this sake?')
    expect(screen.queryByRole('button', { name: 'Add review' })).toBeNull()
  })

  test('announces its title', async () => {
    await openActionSheet()

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Test Brand')
  })

  test.each([
    { isMotionReduced: false, duration: 220 },
    { isMotionReduced: true, duration: 0 },
  ])('fades in for $duration ms if isMotionReduced is $isMotionReduced', async ({ isMotionReduced, duration }) => {
    useReducedMotion.mockReturnValue(isMotionReduced)
    const timing = jest.spyOn(Animated, 'timing').mockClear()

    await openActionSheet()

    const fadeIn = { toValue: 1, duration, easing: expect.any(Function), useNativeDriver: true }
    expect(timing).toHaveBeenCalledWith(expect.anything(), fadeIn)
  })
})

test('announces the position of the photo that the viewer shows', async () => {
  await renderSakeDetail(2)

  await pressButton('Photo 2 of 2')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Photo 2 of 2')
})

test('announces the step after Next', async () => {
  const sake = await insertSake(repository)
  await renderApp(services, { name: 'ReviewEdit', params: { sakeId: sake.id } })

  await pressButton('Next: Color')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Color')
})

test('reads the error of an invalid field with the field', async () => {
  await renderApp(services, { name: 'SakeEdit' })
  await fillField('Polishing ratio', '120')

  await pressButton('Save')

  expect(await screen.findByHintText('Enter a whole number from 1 to 100')).toHaveDisplayValue('120')
})

test('announces a glossary search without results', async () => {
  await renderApp(services, { name: 'Glossary' })

  await fillField('Search', 'zzzz')

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('No such word here')
})
