import { useEffect, useRef, useState } from 'react'
import { useAsyncAction } from './useAsyncAction'

/**
 * useAsyncAction for long work. `action` receives `{ signal, onProgress }` before the arguments of `run`. Adds
 * `progress`, which is `{ stage, percent }`, and `cancel`. Unmounting cancels too, and a cancellation is no error.
 */
export function useCancellableAction(initialStage, action) {
  const [progress, setProgress] = useState({ stage: initialStage, percent: 0 })
  const abortControllerRef = useRef(null)

  useEffect(() => () => abortControllerRef.current?.abort(), [])

  function updateProgress({ stage, completedCount, totalCount }) {
    const percent = Math.floor((100 * completedCount) / totalCount)
    setProgress(current => (current.stage === stage && current.percent === percent ? current : { stage, percent }))
  }

  const asyncAction = useAsyncAction(async (...args) => {
    abortControllerRef.current = new AbortController()
    const { signal } = abortControllerRef.current
    setProgress({ stage: initialStage, percent: 0 })
    try {
      await action({ signal, onProgress: updateProgress }, ...args)
    } catch (error) {
      if (!signal.aborted) throw error
    }
  })

  function cancel() {
    abortControllerRef.current.abort()
    setProgress({ stage: 'cancelling', percent: 0 })
  }

  return { ...asyncAction, progress, cancel }
}
