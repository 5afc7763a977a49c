import type { ReactElement, ReactNode } from 'react'

import Button, { type ButtonProps } from '../../components/controls/Button'
import RepeatGuard from '../../components/controls/RepeatGuard'
import Page from '../../components/page/Page'
import type { Phrase } from '../../models/course'
import Feedback from './Feedback'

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
