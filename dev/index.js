import { registerRootComponent } from 'expo'
import { useEffect, useState } from 'react'
import { App } from '../App'
import { createPreviewControls } from './previewControls'
import { PreviewFrame } from './PreviewFrame'
import { createPreviewServices } from './previewServices'

const previewSetup = createPreviewServices().then(services => {
  const controls = createPreviewControls(services)
  // The browser tests and the screenshot script use the same controls as the buttons beside the phone.
  globalThis.previewControls = controls
  return { services, controls }
})

function Preview() {
  const [preview, setPreview] = useState(null)

  useEffect(() => {
    previewSetup.then(setPreview)
  }, [])

  return (
    preview && (
      <PreviewFrame controls={preview.controls}>
        <App services={preview.services} />
      </PreviewFrame>
    )
  )
}

registerRootComponent(Preview)
