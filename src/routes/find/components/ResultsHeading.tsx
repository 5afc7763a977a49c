import { type ReactElement, useState } from 'react'
import { View } from 'react-native'

import TextLink from '../../../components/controls/TextLink'
import { Panel, Stack } from '../../../components/page/layout'
import { Caption, Strong } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import PatternRow from '../../../features/phrase/PatternRow'
import type { Pattern } from '../../../models/course'
import { LEADING_PATTERNS } from '../rules/resultsLayout'

/** The patterns that match, over the count of the phrases that do. */
const ResultsHeading = ({ patterns, count }: { patterns: Pattern[]; count: number }): ReactElement => {
  const [opened, setOpened] = useState<Pattern[]>()
  const shown = opened === patterns ? patterns : patterns.slice(0, LEADING_PATTERNS)
  return (
    <Stack>
      {shown.map(pattern => (
        <PatternRow key={pattern.id} pattern={pattern} />
      ))}
      {shown.length < patterns.length && (
        <TextLink
          label={formatLabel(labels.find.allPatterns, { count: patterns.length })}
          onPress={() => setOpened(patterns)}
        />
      )}
      <View role='status'>
        {count > 0 ? (
          <Caption>{formatLabel(labels.common.phrases, { count })}</Caption>
        ) : (
          <Panel $centered $gap='xxs'>
            <Strong>{labels.find.none}</Strong>
            <Caption $centered>{labels.find.noneHint}</Caption>
          </Panel>
        )}
      </View>
    </Stack>
  )
}

export default ResultsHeading
