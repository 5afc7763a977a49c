import memoize from 'lodash/memoize'
import once from 'lodash/once'
import { type ComponentType, type ReactElement, useEffect, useState } from 'react'

import Button from '../components/controls/Button'
import Notice from '../components/page/Notice'
import { labels } from '../constants/wording'
import type * as LaterScreens from './laterScreens'

type Screens = Record<keyof typeof LaterScreens, ComponentType>

let screens: Screens | undefined

const load = once(async () => {
  screens = (await import('./laterScreens')) as unknown as Screens
  return screens
})

export const loadLaterScreens = (): void => {
  load().catch(() => undefined)
}

// Not React's lazy, which would show its fallback for a moment even once the code is here.
const screenNamed = memoize((name: keyof Screens): ComponentType => {
  const Later = (props: object): ReactElement | undefined => {
    const [loaded, setLoaded] = useState<Screens | Error | undefined>(screens)
    useEffect(() => {
      load().then(setLoaded, setLoaded)
    }, [])
    if (loaded instanceof Error) {
      return (
        <Notice message={labels.notices.notFetched}>
          <Button label={labels.notices.tryAgain} onPress={() => window.location.reload()} />
        </Notice>
      )
    }
    const Screen = loaded?.[name]
    return Screen && <Screen {...props} />
  }
  return Later
})

export const later = (name: keyof Screens): object => ({ name, component: screenNamed(name) })
