import type { AppFile } from './files'

/** A stalled connection never fails by itself. A large file is given longer. */
const PATIENCE_MS = 20_000
const SLOWEST_BYTES_PER_MS = 10
/** These describe one download, not the file. */
const TRANSFER_HEADERS = ['vary', 'content-encoding', 'content-length']

export const isClip = ({ url }: AppFile): boolean => url.startsWith('audio/')

const fetchChecked = async ({ url, revision, bytes }: AppFile, cache: RequestCache): Promise<Response> => {
  const stall = new AbortController()
  const timer = setTimeout(() => stall.abort(), PATIENCE_MS + bytes / SLOWEST_BYTES_PER_MS)
  try {
    // The digest keeps out an error page, a hotspot's sign-in page and a file of another version.
    const response = await fetch(url, { integrity: revision, cache, signal: stall.signal })
    // A copy, as a browser refuses a saved page that was reached through a redirect.
    const headers = [...response.headers].filter(([name]) => !TRANSFER_HEADERS.includes(name))
    return new Response(await response.blob(), { headers })
  } finally {
    clearTimeout(timer)
  }
}

/** The page has just loaded all but the clips, so the browser's own cache is tried for those. */
export const download = (file: AppFile): Promise<Response> =>
  isClip(file)
    ? fetchChecked(file, 'no-store')
    : fetchChecked(file, 'force-cache').catch(() => fetchChecked(file, 'reload'))
