import type { ReactElement } from 'react'

import { Caption } from '../../components/text/Latin'
import MixedText from '../../components/text/MixedText'
import type { Pattern } from '../../models/course'

/** A pattern's form, with its name in English. */
const PatternText = ({ pattern }: { pattern: Pattern }): ReactElement => (
  <>
    <MixedText text={pattern.form} />
    <Caption>{pattern.name}</Caption>
  </>
)

export default PatternText
