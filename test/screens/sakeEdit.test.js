import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { insertSake } from '../support/fixtures'
import { delayWrites, fillField, pressCheckbox, pressRadio } from '../support/formActions'
import { createTestContext, pressButton, relaunchApp, renderApp } from '../support/renderApp'

let services
let repository

beforeEach(async () => {
  ;({ services, repository } = await createTestContext())
})

async function renderNewSake(brandName = 'Test Brand') {
  await renderApp(services, { name: 'SakeEdit' })
  await fillField('Brand name', brandName)
}

function renderStoredSake(sake) {
  return renderApp(services, { name: 'SakeEdit', params: { sakeId: sake.id } })
}

async function saveAndGetSake() {
  await pressButton('Save')
  await screen.findByText('0 reviews')
  const [{ id }] = await repository.listSakes({ sortOrder: 'created' })
  return repository.getSake(id)
}

function waitForSnapshot(values) {
  return waitFor(async () => expect(await repository.listFormSnapshots()).toMatchObject([{ values }]))
}

describe('fields', () => {
  test('requires a brand name', async () => {
    await renderNewSake('  ')

    await pressButton('Save')

    expect(await screen.findByText('Enter a brand name')).toBeOnTheScreen()
  })

  test('names the limit of an overlong text', async () => {
    await renderNewSake()
    await fillField('Brewery', 'a'.repeat(201))

    await pressButton('Save')

    expect(await screen.findByText('Use 200 characters or fewer')).toBeOnTheScreen()
  })

  test('finds a prefecture by its Japanese name', async () => {
    await renderNewSake()
    await pressButton('Prefecture, Not specified')
    await fillField('Search', '新潟')

    await pressRadio(/^Niigata/)

    expect(await saveAndGetSake()).toMatchObject({ prefecture: 'niigata' })
  })

  test('saves several styles', async () => {
    await renderNewSake()

    await pressCheckbox('Kimoto 生酛')
    await pressCheckbox('Unpasteurized 生酒')

    expect(await saveAndGetSake()).toMatchObject({ styleCodes: ['nama', 'kimoto'] })
  })

  test('makes the sake meter value negative with the sign control', async () => {
    await renderNewSake()
    await fillField('Sake meter value', '2,5')

    await pressRadio('Minus, sweeter')

    expect(await saveAndGetSake()).toMatchObject({ sakeMeterValue: -2.5 })
  })

  test('keeps a value outside the range as a label note', async () => {
    await renderNewSake()
    await fillField('Sake meter value', '-70')
    await pressButton('Save')

    await pressButton('Keep as a label note')

    expect(await saveAndGetSake()).toMatchObject({ sakeMeterValue: null, labelNotes: 'Sake meter value: -70' })
  })

  test('keeps the typed value when the label notes are full', async () => {
    await renderNewSake()
    await fillField('Label notes', 'a'.repeat(2000))
    await fillField('Alcohol', '15-16')
    await pressButton('Save')

    await pressButton('Keep as a label note')

    expect(screen.getByText(/^Label notes is full/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Alcohol')).toHaveDisplayValue('15-16')
  })
})

test('a hint opens its glossary entry and keeps the typed text', async () => {
  await renderNewSake('Half typ')

  await pressButton(/^精米歩合/)

  expect(await screen.findByText('See also')).toBeOnTheScreen()
  expect(screen.getByLabelText('Brand name', { includeHiddenElements: true })).toHaveDisplayValue('Half typ')
})

describe('suggestions', () => {
  async function chooseKnownBrewery() {
    await fireEvent(screen.getByLabelText('Brewery'), 'focus')
    await pressButton('Kitazawa Shuzo')
  }

  beforeEach(() => insertSake(repository, { brandName: 'Yukishiro', brewery: 'Kitazawa Shuzo', prefecture: 'niigata' }))

  test('a known brewery fills an empty prefecture', async () => {
    await renderNewSake()

    await chooseKnownBrewery()

    expect(await screen.findByRole('button', { name: 'Prefecture, Niigata' })).toBeOnTheScreen()
  })

  test('a known brewery leaves a chosen prefecture', async () => {
    await renderApp(services, { name: 'SakeEdit', params: { initialValues: { brandName: 'New', prefecture: 'nara' } } })
    await screen.findByLabelText('Brewery')

    await chooseKnownBrewery()

    expect(await saveAndGetSake()).toMatchObject({ brewery: 'Kitazawa Shuzo', prefecture: 'nara' })
  })
})

describe('duplicate warning', () => {
  beforeEach(() => insertSake(repository, { polishingRatio: 45 }))

  test('opens the existing sake and keeps nothing of the form', async () => {
    await renderNewSake()
    await waitForSnapshot({ brandName: 'Test Brand' })
    await pressButton('Save')

    await pressButton('Open existing')

    expect(await screen.findByText('45%')).toBeOnTheScreen()
    expect(await repository.listFormSnapshots()).toEqual([])
  })

  test('saves a second sake on "Save anyway"', async () => {
    await renderNewSake()
    await pressButton('Save')

    await pressButton('Save anyway')

    await waitFor(async () => expect(await repository.listSakes()).toHaveLength(2))
  })
})

describe('leaving', () => {
  test('needs no confirmation without changes', async () => {
    await renderApp(services, { name: 'SakeEdit' })

    await pressButton('Close')

    expect(await screen.findByText('No sake recorded yet')).toBeOnTheScreen()
  })

  test('keeps the values on "Keep editing"', async () => {
    await renderNewSake()
    await pressButton('Close')

    await pressButton('Keep editing')

    expect(await screen.findByLabelText('Brand name')).toHaveDisplayValue('Test Brand')
  })

  test('leaves the stored sake and no snapshot on "Discard"', async () => {
    const sake = await insertSake(repository)
    await renderStoredSake(sake)
    await fillField('Brand name', 'Renamed')
    await waitForSnapshot({ brandName: 'Renamed' })
    await pressButton('Close')

    await pressButton('Discard')

    expect(await screen.findByText('Test Brand')).toBeOnTheScreen()
    expect(await repository.listFormSnapshots()).toEqual([])
  })
})

describe('faults', () => {
  test('keeps the form and names a full disk', async () => {
    await renderNewSake()
    services.connection.setStorageFull(true)

    await pressButton('Save')

    expect(await screen.findByText(/^Your phone’s storage is full\. Nothing here is lost/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Brand name')).toHaveDisplayValue('Test Brand')
  })

  test('creates one record when a failed save is retried', async () => {
    await renderNewSake()
    services.connection.setStorageFull(true)
    await pressButton('Save')
    await screen.findByText(/Nothing here is lost/)
    services.connection.setStorageFull(false)

    await saveAndGetSake()

    expect(await repository.listSakes()).toHaveLength(1)
  })

  test('creates one record on a double tap', async () => {
    await renderNewSake()
    const finishWrites = delayWrites(services.connection)

    await pressButton('Save')
    await pressButton('Save')
    await finishWrites()

    await screen.findByText('0 reviews')
    expect(await repository.listSakes()).toHaveLength(1)
  })

  test('shows the not-found state for a deleted sake', async () => {
    await renderStoredSake({ id: services.createId() })

    expect(await screen.findByText('This sake is no longer here')).toBeOnTheScreen()
  })
})

describe('after the app is killed', () => {
  beforeEach(async () => {
    await renderNewSake()
    await fillField('Alcohol', '15-')
    await waitForSnapshot({ alcoholPct: '15-' })
    await relaunchApp(services)
  })

  test('continues with the values as typed', async () => {
    await pressButton('Continue')

    expect(await screen.findByLabelText('Alcohol')).toHaveDisplayValue('15-')
  })

  test('discards the unsaved values on request', async () => {
    await pressButton('Discard')

    await waitFor(async () => expect(await repository.listFormSnapshots()).toEqual([]))
  })
})
