import { useCallback, useState } from 'react'
import { RecordFallback } from '../components/core/RecordFallback'
import { SakeForm } from '../components/sake/SakeForm'
import { useServices } from '../context/ServicesContext'
import { toSakeFormValues } from '../domain/sakeForm'
import { useRepositoryQuery } from '../hooks/useRepositoryQuery'

/** Route parameters: the `sakeId` of a stored sake or of a snapshot, or else optional `initialValues` for a new sake. */
export function SakeEditScreen({ route }) {
  const { createId } = useServices()
  const [{ sakeId, isNew, initialValues }] = useState(() => ({
    sakeId: route.params?.sakeId ?? createId(),
    isNew: !route.params?.sakeId,
    initialValues: route.params?.initialValues,
  }))

  const loadFormOptions = useCallback(
    async repository => {
      const storedSake = isNew ? null : await repository.getSake(sakeId)
      const snapshot = isNew ? null : await repository.getFormSnapshot(sakeId)
      if (!isNew && !storedSake && !snapshot) return null

      const baselineValues = toSakeFormValues(storedSake ?? { ...initialValues, id: sakeId })
      return { storedSake, baselineValues, initialValues: snapshot?.values ?? baselineValues }
    },
    [initialValues, isNew, sakeId],
  )
  const query = useRepositoryQuery(loadFormOptions, { isLive: false })

  return query.data ? <SakeForm {...query.data} /> : <RecordFallback query={query} recordType='sake' />
}
