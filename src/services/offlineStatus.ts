export type OfflineStatus = {
  /** How far the browser's copy of the app is. Undefined where there is none to speak of. */
  copy?: 'saving' | 'paused' | 'noRoom' | 'ready'
  percent: number
  /** Set while a newer version is waiting. It reloads the page. */
  takeUpdate?: () => void
}
