import { COMPARE_SCENES } from './compareScenes'
import { GUIDE_SCENES } from './guideScenes'
import { INSIGHT_SCENES } from './insightScenes'
import { LAUNCH_SCENES } from './launchScenes'
import { PHOTO_SCENES } from './photoScenes'
import { REVIEW_SCENES } from './reviewScenes'
import { SAKE_SCENES } from './sakeScenes'
import { SETTINGS_SCENES } from './settingsScenes'
import { ABOUT_SCENES } from './aboutScenes'

/**
 * Every screen, dialog and state, for the screenshots and the accessibility tests. A scene is
 * `{ name, open({ page, t, language }), hasLongContent? }`; `open` starts from a blank page and resolves once the
 * state is visible. `hasLongContent` adds a screenshot that is tall enough for the whole screen.
 */
export const SCENES = [
  ...LAUNCH_SCENES,
  ...SAKE_SCENES,
  ...REVIEW_SCENES,
  ...PHOTO_SCENES,
  ...COMPARE_SCENES,
  ...INSIGHT_SCENES,
  ...GUIDE_SCENES,
  ...SETTINGS_SCENES,
  ...ABOUT_SCENES,
]
