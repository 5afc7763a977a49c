import type { ReactElement, ReactNode } from 'react'
import styled from 'styled-components/native'

import Mark from '../../../assets/images/mark.svg'
import { SIZE } from '../../constants/theme/spacings'
import { Body, Heading, Strong } from '../text/Latin'
import Page from './Page'
import { Stack } from './layout'

const Middle = styled(Stack)`
  flex-grow: 1;
  justify-content: center;
`

type NoticeProps = { message: { title: string; text: string }; details?: string[]; children?: ReactNode }

/** A whole screen that says why the app cannot go on. Its children are the ways out. */
const Notice = ({ message, details, children }: NoticeProps): ReactElement => (
  <Page footer={children}>
    <Middle $centered $gap='md' role='alert'>
      <Mark aria-hidden width={SIZE.play} height={SIZE.play} />
      <Heading $centered>{message.title}</Heading>
      {details?.map(detail => (
        <Strong key={detail} $centered>
          {detail}
        </Strong>
      ))}
      <Body $centered>{message.text}</Body>
    </Middle>
  </Page>
)

export default Notice
