// These codes are stored in databases and backups, so a released code is permanent.

export const SAKE_TYPES = [
  'junmai',
  'tokubetsu_junmai',
  'junmai_ginjo',
  'junmai_daiginjo',
  'honjozo',
  'tokubetsu_honjozo',
  'ginjo',
  'daiginjo',
  'futsushu',
  'nigori',
  'sparkling',
  'kijoshu',
  'koshu',
  'other',
]

export const STYLE_CODES = ['nama', 'genshu', 'muroka', 'kimoto', 'yamahai', 'taru', 'nigori', 'sparkling']

/** In JIS order, north to south. */
export const PREFECTURES = [
  'hokkaido',
  'aomori',
  'iwate',
  'miyagi',
  'akita',
  'yamagata',
  'fukushima',
  'ibaraki',
  'tochigi',
  'gunma',
  'saitama',
  'chiba',
  'tokyo',
  'kanagawa',
  'niigata',
  'toyama',
  'ishikawa',
  'fukui',
  'yamanashi',
  'nagano',
  'gifu',
  'shizuoka',
  'aichi',
  'mie',
  'shiga',
  'kyoto',
  'osaka',
  'hyogo',
  'nara',
  'wakayama',
  'tottori',
  'shimane',
  'okayama',
  'hiroshima',
  'yamaguchi',
  'tokushima',
  'kagawa',
  'ehime',
  'kochi',
  'fukuoka',
  'saga',
  'nagasaki',
  'kumamoto',
  'oita',
  'miyazaki',
  'kagoshima',
  'okinawa',
  'other',
]

export const CELSIUS_BY_TEMPERATURE = {
  snow_chilled: 5,
  flower_chilled: 10,
  cool: 15,
  room: 20,
  sun_warm: 30,
  lukewarm: 40,
  warm: 45,
  hot: 50,
}

export const TEMPERATURES = [...Object.keys(CELSIUS_BY_TEMPERATURE), 'unknown']

export const CLARITIES = ['clear', 'slightly_hazy', 'cloudy']

export const HUES = ['colorless', 'pale_yellow', 'yellow', 'amber', 'other']

/** Returns 'chilled' below room temperature, 'warmed' above it, and null for 'room' and 'unknown'. */
export function getTemperatureGroup(temperature) {
  const celsius = CELSIUS_BY_TEMPERATURE[temperature]
  if (celsius < CELSIUS_BY_TEMPERATURE.room) return 'chilled'
  return celsius > CELSIUS_BY_TEMPERATURE.room ? 'warmed' : null
}
