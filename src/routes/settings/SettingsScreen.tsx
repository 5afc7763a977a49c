import { useFocusEffect, useNavigation } from '@react-navigation/native'
import Chevron from 'lucide-static/icons/chevron-right.svg'
import Bin from 'lucide-static/icons/trash-2.svg'
import { type ReactElement, useCallback, useState } from 'react'

import ListRow from '../../components/controls/ListRow'
import ConfirmDialog from '../../components/page/ConfirmDialog'
import Header from '../../components/page/Header'
import Page from '../../components/page/Page'
import { Stretch } from '../../components/page/layout'
import Icon from '../../components/text/Icon'
import { Strong } from '../../components/text/Latin'
import { labels } from '../../constants/wording'
import { SWITCHES } from '../../models/settings'
import { useAppDispatch } from '../../store/hooks'
import { progressReset } from '../../store/reset'
import { toastShown } from '../../store/toast'
import SwitchRow from './components/SwitchRow'

const SettingsScreen = (): ReactElement => {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const [isConfirming, setIsConfirming] = useState(false)
  useFocusEffect(useCallback(() => () => setIsConfirming(false), []))

  const reset = (): void => {
    setIsConfirming(false)
    dispatch(progressReset())
    dispatch(toastShown('progressReset'))
  }

  return (
    <Page header={<Header title={labels.tabs.settings} />}>
      {SWITCHES.map(name => (
        <SwitchRow key={name} name={name} />
      ))}
      <ListRow onPress={() => navigation.navigate('About')}>
        <Stretch>
          <Strong>{labels.settings.about}</Strong>
        </Stretch>
        <Icon drawing={Chevron} color='textMuted' />
      </ListRow>
      <ListRow onPress={() => setIsConfirming(true)}>
        <Stretch>
          <Strong $color='wrong'>{labels.settings.resetAll}</Strong>
        </Stretch>
        <Icon drawing={Bin} color='wrong' />
      </ListRow>
      {isConfirming && (
        <ConfirmDialog
          title={labels.settings.resetTitle}
          text={labels.settings.resetText}
          confirmLabel={labels.settings.reset}
          onConfirm={reset}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Page>
  )
}

export default SettingsScreen
