import type { ReactElement, ReactNode } from 'react'

import Button, { type ButtonProps } from '../../components/controls/Button'
import Page from '../../components/page/Page'
import { useMainKey } from '../../hooks/useKeys'
import type { Phrase } from '../../models/course'
import Feedback from './Feedback'
import type { PhraseLine } from './OtherLines'

type ExercisePageProps = {
  header: ReactNode
  phrase: Phrase
  /** The phrase's lines that the page itself shows once it is graded. */
  shown: PhraseLine[]
  /** Undefined until the answer is graded. */
  right: boolean | undefined
  /** Without one, the page has the footer's room too. */
  action: ButtonProps | undefined
  /** Stands over the button, under the thumb, until the answer is graded. */
  input?: ReactNode
  onPlay: () => void
  children: ReactNode
}

/** A question or a puzzle, over the sheet that turns green or red once it is graded. */
const ExercisePage = ({
  header,
  phrase,
  shown,
  right,
  action,
  input,
  onPlay,
  children,
}: ExercisePageProps): ReactElement => {
  const tint = right ? 'rightSoft' : 'wrongSoft'
  useMainKey(action?.disabled ? undefined : action?.onPress)
  return (
    <Page
      scrollKey={phrase.id}
      showsEnd={right !== undefined}
      header={header}
      footerTint={right === undefined ? undefined : tint}
      footer={
        action && (
          <>
            {right === undefined ? input : <Feedback right={right} phrase={phrase} shown={shown} onPlay={onPlay} />}
            <Button {...action} />
          </>
        )
      }
    >
      {children}
    </Page>
  )
}

export default ExercisePage
