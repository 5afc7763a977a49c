import type { ReactElement } from 'react'

import type { RootScreenProps } from '../../@types/routes'
import LinkRow from '../../components/controls/LinkRow'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { Panel } from '../../components/page/layout'
import { Body, Strong } from '../../components/text/Latin'
import { labels } from '../../constants/wording'

const AboutScreen = ({ navigation }: RootScreenProps<'About'>): ReactElement => (
  <Page header={<Header title={labels.about.title} subtitle={labels.appName} onBack={navigation.goBack} />}>
    <LinkRow onPress={() => navigation.navigate('Tones')}>
      <Strong>{labels.tones.title}</Strong>
    </LinkRow>
    {labels.about.sections.map(({ heading, text }) => (
      <Panel key={heading}>
        <Strong role='heading'>{heading}</Strong>
        {text.split('\n').map(paragraph => (
          <Body key={paragraph}>{paragraph}</Body>
        ))}
      </Panel>
    ))}
  </Page>
)

export default AboutScreen
