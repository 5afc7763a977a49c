const fetchPack = async (): Promise<unknown> => {
  const response = await fetch(new URL('../../assets/content/pack.json', import.meta.url))
  return response.ok ? response.json() : new Error(response.statusText)
}

/**
 * A file of its own, as inside the script it would double the time to parse it.
 * An error if the request failed. A file that came but is not JSON is left for the loader to report.
 */
export const pack: unknown = await fetchPack().catch((error: unknown) => (error instanceof SyntaxError ? null : error))
