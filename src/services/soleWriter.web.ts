// A page that was just reloaded can hold the lock a moment longer.
const PATIENCE_MS = 400

/** A browser has locks only over HTTPS and on localhost. */
export const canBeSoleWriter = (): boolean => 'locks' in navigator

/** Resolves once no other tab has the app open. The lock is held until this tab closes. */
export const becomeSoleWriter = (onWait: () => void): Promise<void> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(onWait, PATIENCE_MS)
    navigator.locks
      .request('chinese-phrase-learning', () => {
        clearTimeout(timer)
        resolve()
        return Promise.race([])
      })
      .catch(reject)
      .finally(() => clearTimeout(timer))
  })
