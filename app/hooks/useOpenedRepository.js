import { useEffect, useState } from 'react'
import { useServices } from '../context/ServicesContext'
import { openRepository } from '../database/repository'

/** Opens the database and returns `{ repository, error, retry }`. Both values are null while it opens. */
export function useOpenedRepository() {
  const services = useServices()
  const [result, setResult] = useState({ repository: null, error: null })
  const [retryCount, setRetryCount] = useState(0)

  useEffect(() => {
    openRepository(services).then(
      repository => setResult({ repository, error: null }),
      error => setResult({ repository: null, error }),
    )
  }, [retryCount, services])

  function retry() {
    setResult({ repository: null, error: null })
    setRetryCount(retryCount + 1)
  }

  return { ...result, retry }
}
