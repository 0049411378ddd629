const WIDTH = 900
const HEIGHT = 1200
const JAPANESE_FONT = '"Noto Serif CJK JP", "Hiragino Mincho ProN", "Yu Mincho", serif'

function drawBottle(context, glassColor) {
  context.fillStyle = '#2b2119'
  context.fillRect(0, 0, WIDTH, HEIGHT)
  const glass = context.createLinearGradient(70, 0, WIDTH - 70, 0)
  glass.addColorStop(0, '#0d0f0c')
  glass.addColorStop(0.25, glassColor)
  glass.addColorStop(1, '#0d0f0c')
  context.fillStyle = glass
  context.fillRect(70, 0, WIDTH - 140, HEIGHT)
}

function drawVerticalText(context, text, { x, y, fontSize }) {
  context.font = `bold ${fontSize}px ${JAPANESE_FONT}`
  Array.from(text).forEach((character, index) => context.fillText(character, x, y + index * fontSize * 1.05))
}

function drawFront(context, { kanji, grade, inkColor, motifColor }) {
  context.fillStyle = motifColor
  context.beginPath()
  context.arc(560, 400, 170, 0, 2 * Math.PI)
  context.fill()

  context.fillStyle = inkColor
  const fontSize = Math.min(300, 740 / kanji.length)
  drawVerticalText(context, kanji, { x: 450, y: 600 - (fontSize * (kanji.length - 1)) / 2, fontSize })
  drawVerticalText(context, grade, { x: 215, y: 240, fontSize: 52 })

  context.fillStyle = '#b23a2a'
  context.fillRect(625, 915, 84, 84)
  context.fillStyle = '#f6f1e4'
  drawVerticalText(context, '酒', { x: 667, y: 957, fontSize: 58 })
}

function drawBack(context, { kanji, grade, inkColor }, sake) {
  const lines = [
    `${kanji}　${grade}`,
    '原材料名　米（国産）、米こうじ',
    `精米歩合　${sake.polishingRatio}％`,
    `アルコール分　${sake.alcoholPct}度`,
    `日本酒度　${sake.sakeMeterValue}`,
    `酸度　${sake.acidity}`,
    '内容量　720ml',
  ]
  context.fillStyle = inkColor
  context.textAlign = 'left'
  lines.forEach((line, index) => {
    context.font = `${index === 0 ? 56 : 34}px ${JAPANESE_FONT}`
    context.fillText(line, 190, 270 + index * 105)
    context.fillRect(190, 320 + index * 105, 520, 2)
  })
}

/** Draws the 'front' or 'back' of an invented label on a bottle, and returns `{ bytes, width, height }` of a JPEG. */
export async function drawLabel(sake, label, side) {
  const canvas = new OffscreenCanvas(WIDTH, HEIGHT)
  const context = canvas.getContext('2d')
  context.textAlign = 'center'
  context.textBaseline = 'middle'

  drawBottle(context, label.glassColor)
  context.fillStyle = label.paperColor
  context.fillRect(140, 150, WIDTH - 280, HEIGHT - 300)
  if (side === 'front') drawFront(context, label)
  else drawBack(context, label, sake)

  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 })
  return { bytes: new Uint8Array(await blob.arrayBuffer()), width: WIDTH, height: HEIGHT }
}
