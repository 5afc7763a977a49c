import type { ReactElement, ReactNode } from 'react'
import { StatusBar } from 'react-native'
import styled, { useTheme } from 'styled-components/native'

import Mark from '../../../assets/images/mark.svg'
import { SIZE } from '../../constants/theme/spacings'
import { Body, Heading } from '../text/Latin'
import Page from './Page'
import { Stack } from './layout'

const Middle = styled(Stack)`
  flex-grow: 1;
  justify-content: center;
`

type NoticeProps = { message: { title: string; text: string }; children?: ReactNode }

/** A whole screen that says why the app cannot go on. Its children are the ways out. */
const Notice = ({ message, children }: NoticeProps): ReactElement => (
  <Page footer={children}>
    <StatusBar barStyle={useTheme().isDark ? 'light-content' : 'dark-content'} />
    <Middle $centered $gap='md' role='alert'>
      <Mark aria-hidden width={SIZE.play} height={SIZE.play} />
      <Heading $centered>{message.title}</Heading>
      <Body $centered>{message.text}</Body>
    </Middle>
  </Page>
)

export default Notice
