import { createContext, useContext } from 'react'

export const RepositoryContext = createContext(null)

export function useRepository() {
  return useContext(RepositoryContext)
}
