import { useNavigation } from '@react-navigation/native'
import Bin from 'lucide-static/icons/trash-2.svg'
import { type ReactElement, useState } from 'react'

import LinkRow from '../../components/controls/LinkRow'
import ConfirmDialog from '../../components/page/ConfirmDialog'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { Strong } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import { useOnLeave } from '../../hooks/useOnLeave'
import { useAppDispatch } from '../../store/hooks'
import { resetProgress } from '../../store/replace'
import { toastShown } from '../../store/toast'
import BackupRows from './components/BackupRows'
import SwitchRow, { SWITCHES } from './components/SwitchRow'

const SettingsScreen = (): ReactElement => {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  const cancel = (): void => setIsConfirming(false)
  useOnLeave(cancel)

  const reset = (): void => {
    setIsConfirming(false)
    dispatch(resetProgress())
    dispatch(toastShown('progressReset'))
  }

  return (
    <Page header={<Header title={labels.tabs.settings} />}>
      {SWITCHES.map(name => (
        <SwitchRow key={name} name={name} />
      ))}
      <BackupRows />
      <LinkRow onPress={() => navigation.navigate('About')}>
        <Strong>{labels.settings.about}</Strong>
      </LinkRow>
      <LinkRow drawing={Bin} color='wrong' onPress={() => setIsConfirming(true)}>
        <Strong $color='wrong'>{labels.settings.resetAll}</Strong>
      </LinkRow>
      {isConfirming && (
        <ConfirmDialog
          title={labels.settings.resetTitle}
          text={labels.settings.resetText}
          confirmLabel={labels.settings.reset}
          onConfirm={reset}
          onCancel={cancel}
        />
      )}
    </Page>
  )
}

export default SettingsScreen
