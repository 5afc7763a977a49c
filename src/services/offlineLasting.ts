/** Asks the browser never to evict progress or the copy. Only once installed: in a tab, Firefox would prompt. */
export const keepStorageOnceInstalled = (): void => {
  const installed = window.matchMedia('(display-mode: standalone)')
  const askIfInstalled = (): void => {
    if (installed.matches && 'storage' in navigator) {
      navigator.storage.persist().catch(() => undefined)
    }
  }
  // Installing on a desktop moves the open page into the app's window.
  installed.addEventListener('change', askIfInstalled)
  askIfInstalled()
}
