import type { ReactElement, ReactNode } from 'react'

import Button, { type ButtonProps } from '../../components/controls/Button'
import Page from '../../components/page/Page'
import { useMainKey } from '../../hooks/useKeys'
import type { Phrase } from '../../models/course'
import Feedback from './Feedback'

type ExercisePageProps = {
  header: ReactNode
  phrase: Phrase
  /** Undefined until the answer is graded. */
  right: boolean | undefined
  action: ButtonProps
  /** Stands over the button, under the thumb, until the answer is graded. */
  input?: ReactNode
  onPlay: () => void
  children: ReactNode
}

/** A question or a puzzle, over the sheet that turns green or red once it is graded. */
const ExercisePage = ({ header, phrase, right, action, input, onPlay, children }: ExercisePageProps): ReactElement => {
  const tint = right ? 'rightSoft' : 'wrongSoft'
  useMainKey(action.disabled ? undefined : action.onPress)
  return (
    <Page
      scrollKey={phrase.id}
      showsEnd={right !== undefined}
      header={header}
      footerTint={right === undefined ? undefined : tint}
      footer={
        <>
          {right === undefined ? input : <Feedback right={right} phrase={phrase} onPlay={onPlay} />}
          <Button {...action} />
        </>
      }
    >
      {children}
    </Page>
  )
}

export default ExercisePage
