import type { ReactElement } from 'react'

import LinkRow from '../../components/controls/LinkRow'
import MixedText from '../../components/text/MixedText'
import type { Pattern } from '../../models/course'
import { useCourseNavigation } from '../course/useCourseNavigation'
import PatternText from './PatternText'

/** A pattern, which leads on to its phrases. */
const PatternRow = ({ pattern, withNote }: { pattern: Pattern; withNote?: boolean }): ReactElement => {
  const { openPattern } = useCourseNavigation()
  return (
    <LinkRow testID='pattern' onPress={() => openPattern(pattern)}>
      <PatternText pattern={pattern} />
      {withNote && <MixedText text={pattern.note} />}
    </LinkRow>
  )
}

export default PatternRow
