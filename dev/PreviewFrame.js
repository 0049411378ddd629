import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'

const PHONE_SIZE = { width: 390, height: 844 }
const MIN_FRAMED_WINDOW_WIDTH = 700

// On a phone, a screen beneath the top one keeps its layout and scroll position. The browser's stack would collapse it.
const COVERED_SCREEN_CSS = `
  [aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }`

const FAULT_LABELS = {
  cameraDenied: 'Deny the camera',
  storageFull: 'Fill the storage',
  readsFail: 'Fail database reads',
}

function FaultSwitch({ name, controls }) {
  const [isEnabled, setIsEnabled] = useState(controls.isFaultEnabled(name))

  function changeFault(event) {
    controls.setFault(name, event.target.checked)
    setIsEnabled(event.target.checked)
  }

  return (
    <label>
      <input type='checkbox' checked={isEnabled} onChange={changeFault} /> {FAULT_LABELS[name]}
    </label>
  )
}

/** In a wide window, shows the app at phone size with the preview's controls beside it. */
export function PreviewFrame({ controls, children }) {
  const isFramed = useWindowDimensions().width >= MIN_FRAMED_WINDOW_WIDTH

  async function loadSampleData() {
    await controls.loadSampleData(navigator.language.startsWith('ja') ? 'ja' : 'en')
    location.reload()
  }

  return (
    <View style={[styles.page, isFramed && styles.framedPage]}>
      <style>{COVERED_SCREEN_CSS}</style>
      <View style={isFramed ? styles.phone : styles.page}>{children}</View>
      {isFramed && (
        <aside style={{ display: 'grid', gap: 12, font: '14px system-ui', color: '#292521' }}>
          <strong>Preview controls</strong>
          <button onClick={loadSampleData}>Load sample data</button>
          <button onClick={() => location.reload()}>Restart the app</button>
          {Object.keys(FAULT_LABELS).map(name => (
            <FaultSwitch key={name} name={name} controls={controls} />
          ))}
        </aside>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  framedPage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 16,
    backgroundColor: '#d9d6c7',
  },
  phone: { ...PHONE_SIZE, maxHeight: '100%', borderRadius: 24, overflow: 'hidden' },
})
