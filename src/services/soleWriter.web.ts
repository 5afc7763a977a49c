// A page that was just reloaded can hold the lock a moment longer.
const PATIENCE_MS = 400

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
  })
