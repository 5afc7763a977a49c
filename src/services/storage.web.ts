import { createStore, del, get, keys, set } from 'idb-keyval'

import type { DeviceStorage } from './keyValueStorage'

// Chromium commits localStorage seconds late, so a killed browser would lose answers.
const rows = createStore('hsk-phrases', 'rows')

export const deviceStorage: DeviceStorage = {
  getAllKeys: () => keys<string>(rows),
  getItem: async key => (await get<string>(key, rows)) ?? null,
  setItem: (key, value) => set(key, value, rows),
  removeItem: key => del(key, rows),
  former: {
    // A browser that denies the page localStorage has nothing there to move.
    getAllKeys: () =>
      Promise.resolve()
        .then(() => Object.keys(localStorage))
        .catch(() => []),
    getItem: async key => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async key => localStorage.removeItem(key),
  },
}
