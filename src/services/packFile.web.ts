// A file of its own, as inside the script it would double the time to parse it. The loader reports a bad one.
export const pack: unknown = await fetch(new URL('../../assets/content/pack.json', import.meta.url))
  .then(response => response.json())
  .catch(() => undefined)
