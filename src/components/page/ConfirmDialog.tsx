import type { ReactElement } from 'react'
import { Modal, ScrollView } from 'react-native'
import styled from 'styled-components/native'

import { SPACE } from '../../constants/theme/spacings'
import { labels } from '../../constants/wording'
import Button from '../controls/Button'
import ButtonRow from '../controls/ButtonRow'
import { Body, Heading } from '../text/Latin'
import { Panel } from './layout'

const BACKDROP = { backgroundColor: 'rgba(6, 11, 31, 0.7)' }
const CENTRED = { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: SPACE.md } as const

const Sheet = styled(Panel)`
  width: 100%;
  max-width: 400px;
  padding: ${SPACE.lg}px;
`

type ConfirmDialogProps = {
  title: string
  text: string
  confirmLabel: string
  /** The step loses nothing, so its button is not red. */
  isSafe?: boolean
  onConfirm: () => void
  onCancel: () => void
}

/** A Modal, as it alone keeps the keyboard and screen readers inside the dialog on every platform. */
const ConfirmDialog = ({
  title,
  text,
  confirmLabel,
  isSafe,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement => (
  <Modal
    transparent
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
    aria-label={title}
    onRequestClose={onCancel}
  >
    <ScrollView style={BACKDROP} contentContainerStyle={CENTRED}>
      <Sheet $gap='md'>
        <Heading>{title}</Heading>
        <Body>{text}</Body>
        <ButtonRow>
          <Button look='outline' label={labels.common.cancel} onPress={onCancel} />
          <Button look={isSafe ? 'primary' : 'wrong'} label={confirmLabel} onPress={onConfirm} />
        </ButtonRow>
      </Sheet>
    </ScrollView>
  </Modal>
)

export default ConfirmDialog
