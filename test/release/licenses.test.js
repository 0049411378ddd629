import licenses from '../../app/components/about/licenses.json'
import packageJson from '../../package.json'
import { splitLicenseText } from '../../scripts/licenses/licenseText'

const entries = [...licenses.fonts, ...licenses.software]

describe('the list from `npm run generate:licenses`', () => {
  test('has every direct dependency', () => {
    const listedNames = licenses.software.map(entry => entry.name)

    expect(Object.keys(packageJson.dependencies).filter(name => !listedNames.includes(name))).toEqual([])
  })

  test('has terms with a warranty disclaimer for every entry', () => {
    expect(entries.filter(entry => !licenses.terms[entry.termsIndex].includes('"AS IS"'))).toEqual([])
  })

  test('has a copyright notice wherever the license requires one', () => {
    expect(entries.filter(entry => entry.license !== 'Apache-2.0' && !/copyright/i.test(entry.notice))).toEqual([])
  })

  test('stores each text once', () => {
    expect(licenses.terms).toEqual([...new Set(licenses.terms)])
  })
})

describe('splitLicenseText', () => {
  test('separates the copyright notice from the terms', () => {
    const text = 'The MIT License (MIT)\n\nCopyright (c) Example\n\nPermission is hereby granted.'

    expect(splitLicenseText(text)).toEqual({ notice: 'Copyright (c) Example', terms: 'Permission is hereby granted.' })
  })

  test('joins wrapped lines and keeps paragraphs', () => {
    expect(splitLicenseText('Permission to use\r\n  this.\r\n\r\nNo warranty.').terms).toBe(
      'Permission to use this.\n\nNo warranty.',
    )
  })

  test('keeps an unfamiliar license whole', () => {
    expect(splitLicenseText('Example License, Version 1')).toEqual({ notice: '', terms: 'Example License, Version 1' })
  })
})
