import type { ReactElement, ReactNode } from 'react'

import type { Phrase } from '../models/course'
import Button, { type ButtonProps } from './Button'
import Feedback from './Feedback'
import Page from './Page'
import RepeatGuard from './RepeatGuard'

type ExercisePageProps = {
  header: ReactNode
  phrase: Phrase
  /** Undefined until the answer is graded. */
  right: boolean | undefined
  action: ButtonProps
  onPlay: () => void
  children: ReactNode
}

/** A question or a puzzle, over the sheet that turns green or red once it is graded. */
const ExercisePage = ({ header, phrase, right, action, onPlay, children }: ExercisePageProps): ReactElement => {
  const tint = right ? 'rightSoft' : 'wrongSoft'
  return (
    <Page
      scrollKey={phrase.id}
      header={header}
      footerTint={right === undefined ? undefined : tint}
      footer={
        <RepeatGuard step={`${phrase.id}-${right}`}>
          {right !== undefined && <Feedback right={right} phrase={phrase} onPlay={onPlay} />}
          <Button {...action} />
        </RepeatGuard>
      }
    >
      {children}
    </Page>
  )
}

export default ExercisePage
