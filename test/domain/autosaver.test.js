import { createAutosaver } from '../../app/domain/autosaver'

function createHarness() {
  const values = { comment: '' }
  const writeValues = jest.fn(async () => {})
  const onSettled = jest.fn()
  const autosaver = createAutosaver({ getValues: () => ({ ...values }), writeValues, onSettled })

  function typeText(text) {
    values.comment += text
    autosaver.schedule()
  }
  return { autosaver, onSettled, typeText, writeValues }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

test('writes within 500 ms during continuous typing', () => {
  const { typeText, writeValues } = createHarness()

  typeText('a')
  jest.advanceTimersByTime(250)
  typeText('b')
  jest.advanceTimersByTime(200)
  typeText('c')
  jest.advanceTimersByTime(50)

  expect(writeValues).toHaveBeenCalledWith({ comment: 'abc' }, { isForced: false })
})

test('does not write unchanged values', async () => {
  const { autosaver, writeValues } = createHarness()

  await autosaver.flush()

  expect(writeValues).not.toHaveBeenCalled()
})

test('writes unchanged values when forced', async () => {
  const { autosaver, writeValues } = createHarness()

  await autosaver.flush({ isForced: true })

  expect(writeValues).toHaveBeenCalledWith({ comment: '' }, { isForced: true })
})

test('reports a failed write', async () => {
  const { autosaver, onSettled, typeText, writeValues } = createHarness()
  const error = new Error('disk I/O error')
  writeValues.mockRejectedValueOnce(error)
  typeText('a')

  await expect(autosaver.flush()).resolves.toBe(false)

  expect(onSettled).toHaveBeenCalledWith(error)
})

test('writes the same values again after a failure', async () => {
  const { autosaver, typeText, writeValues } = createHarness()
  writeValues.mockRejectedValueOnce(new Error('disk I/O error'))
  typeText('a')
  await autosaver.flush()

  await expect(autosaver.flush()).resolves.toBe(true)

  expect(writeValues).toHaveBeenCalledTimes(2)
})

test('drops a pending write once the final write starts', async () => {
  const { autosaver, typeText, writeValues } = createHarness()
  typeText('a')

  await autosaver.runFinalWrite(async () => {})
  jest.runAllTimers()

  expect(writeValues).not.toHaveBeenCalled()
})

test('resumes after a failed final write', async () => {
  const { autosaver, typeText, writeValues } = createHarness()
  typeText('a')

  await expect(autosaver.runFinalWrite(() => Promise.reject(new Error('disk I/O error')))).rejects.toThrow('I/O')
  jest.runAllTimers()

  expect(writeValues).toHaveBeenCalledWith({ comment: 'a' }, { isForced: false })
})
