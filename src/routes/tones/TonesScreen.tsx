import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import Button from '../../components/controls/Button'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { Body } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import { useSpeaker } from '../../features/phrase/useSpeaker'
import { useAppSelector } from '../../store/hooks'
import { selectCourse } from '../../store/selectors'
import ToneRow from './components/ToneRow'
import { TONE_EXAMPLES } from './examples'

const TonesScreen = ({ navigation }: RootScreenProps<'Tones'>): ReactElement => {
  const { phrasesById } = useAppSelector(selectCourse)
  const { say } = useSpeaker()
  return (
    <Page
      header={<Header title={labels.tones.title} onBack={navigation.goBack} />}
      footer={<Button label={labels.common.done} onPress={navigation.goBack} />}
    >
      <Body>{labels.tones.intro}</Body>
      {TONE_EXAMPLES.map(example => {
        const phrase = phrasesById.get(example.phraseId)
        return phrase && <ToneRow key={example.name} example={example} phrase={phrase} onPlay={() => say(phrase)} />
      })}
    </Page>
  )
}

export default TonesScreen
