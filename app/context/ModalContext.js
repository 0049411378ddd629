import { createContext, useContext, useEffect } from 'react'

/** Holds ModalHost's setter for the number of open modals. */
export const ModalContext = createContext(null)

/** Counts the calling modal as open while `isVisible`. */
export function useModalRegistration(isVisible) {
  const setOpenModalCount = useContext(ModalContext)

  useEffect(() => {
    if (!isVisible) return undefined
    setOpenModalCount(count => count + 1)
    return () => setOpenModalCount(count => count - 1)
  }, [isVisible, setOpenModalCount])
}
