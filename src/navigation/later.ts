import * as screens from './laterScreens'

type Screens = typeof screens

/** Props for a screen whose code a phone runs only when it is first opened, as Metro defers an import until its use. */
export const later = <Name extends keyof Screens>(name: Name): { name: Name; getComponent: () => Screens[Name] } => ({
  name,
  // eslint-disable-next-line import-x/namespace -- the type checks the name
  getComponent: () => screens[name],
})
