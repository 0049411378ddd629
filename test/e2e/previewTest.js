import { test as baseTest, expect } from '@playwright/test'
import { once } from 'node:events'
import { createServer } from 'node:http'
import serveStaticFile from 'serve-handler'

const PREVIEW_DIRECTORY = process.env.PREVIEW_DIRECTORY ?? 'dev/dist'

/** Playwright's `test` on the static preview. It fails on an uncaught error and on any request to another origin. */
export const test = baseTest.extend({
  previewOrigin: [
    // Playwright reads a fixture's dependencies from the destructuring pattern of its first parameter.
    async ({}, provide) => {
      const server = createServer((request, response) =>
        serveStaticFile(request, response, { public: PREVIEW_DIRECTORY }),
      )
      await once(server.listen(0, '127.0.0.1'), 'listening')
      await provide(`http://127.0.0.1:${server.address().port}`)
      server.close()
    },
    { scope: 'worker' },
  ],

  baseURL: ({ previewOrigin }, provide) => provide(previewOrigin),

  page: async ({ page, context, previewOrigin }, provide) => {
    const externalUrls = []
    const uncaughtErrors = []
    await context.route(
      url => url.origin !== previewOrigin,
      route => {
        externalUrls.push(route.request().url())
        return route.abort()
      },
    )
    page.on('pageerror', error => uncaughtErrors.push(error.message))

    await provide(page)

    expect(externalUrls).toEqual([])
    expect(uncaughtErrors).toEqual([])
  },
})

export { expect }
