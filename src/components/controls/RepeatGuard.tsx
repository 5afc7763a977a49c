import { type ReactElement, type ReactNode, useEffect, useState } from 'react'

import { Stack } from '../page/layout'

const REPEAT_MS = 250

type RepeatGuardProps = {
  /** Changes whenever other buttons take the place of these. */
  step: string
  /** The buttons replace nothing when they first appear. */
  startsOpen?: boolean
  children: ReactNode
}

/** Keeps the second half of a double tap from pressing whatever appears under the finger. */
const RepeatGuard = ({ step, startsOpen, children }: RepeatGuardProps): ReactElement => {
  const [settledStep, setSettledStep] = useState(startsOpen ? step : undefined)

  useEffect(() => {
    const timer = setTimeout(() => setSettledStep(step), REPEAT_MS)
    return () => {
      clearTimeout(timer)
      setSettledStep(undefined)
    }
  }, [step])

  return (
    <Stack collapsable={false} style={{ pointerEvents: settledStep === step ? 'auto' : 'none' }}>
      {children}
    </Stack>
  )
}

export default RepeatGuard
