import dayjs from 'dayjs'
import Download from 'lucide-static/icons/download.svg'
import Upload from 'lucide-static/icons/upload.svg'
import type { ReactElement } from 'react'

import LinkRow from '../../../components/controls/LinkRow'
import ConfirmDialog from '../../../components/page/ConfirmDialog'
import { Caption, Strong } from '../../../components/text/Latin'
import { formatLabel, labels } from '../../../constants/wording'
import { useAnnouncement } from '../../../hooks/useAnnouncement'
import { useOnLeave } from '../../../hooks/useOnLeave'
import type { Backup } from '../../../models/backup'
import { entriesOf } from '../../../models/learnerData'
import { useAppSelector } from '../../../store/hooks'
import { useBackup } from '../hooks/useBackup'

const describe = ({ savedAt, data }: Backup): string =>
  formatLabel(labels.backup.confirmText, {
    day: dayjs(savedAt).format(labels.dates.day),
    time: dayjs(savedAt).format(labels.dates.time),
    phrases: entriesOf(data.progress).length,
    attempts: data.attempts.length,
    rounds: data.rounds.length,
  })

const BackupRows = (): ReactElement => {
  const { offered, fault, save, choose, restore, dismiss } = useBackup()
  const last = useAppSelector(state => state.settings.lastBackupAt)
  const wording = labels.backup
  const message = fault && wording.faults[fault]
  useAnnouncement(message)
  useOnLeave(dismiss)
  return (
    <>
      <LinkRow drawing={Download} onPress={save}>
        <Strong>{wording.save}</Strong>
        <Caption>
          {last ? formatLabel(wording.last, { day: dayjs(last).format(labels.dates.day) }) : wording.never}
        </Caption>
      </LinkRow>
      <LinkRow drawing={Upload} onPress={choose}>
        <Strong>{wording.restore}</Strong>
        <Caption>{wording.restoreDetail}</Caption>
      </LinkRow>
      {message !== undefined && (
        <Strong role='alert' $color='wrong'>
          {message}
        </Strong>
      )}
      {offered && (
        <ConfirmDialog
          isSafe
          title={wording.confirmTitle}
          text={describe(offered)}
          confirmLabel={wording.confirm}
          onConfirm={restore}
          onCancel={dismiss}
        />
      )}
    </>
  )
}

export default BackupRows
