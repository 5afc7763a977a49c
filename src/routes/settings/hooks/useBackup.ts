import { useState } from 'react'

import type { labels } from '../../../constants/wording'
import { type Backup, LARGEST_BACKUP_BYTES, backupName, readBackup, writeBackup } from '../../../models/backup'
import { openFile, saveFile } from '../../../services/backupFile'
import { useAppStore } from '../../../store/hooks'
import { restoreBackup } from '../../../store/replace'
import { backupSaved } from '../../../store/settings'
import { toastShown } from '../../../store/toast'

type Fault = keyof typeof labels.backup.faults

type BackupFlow = {
  /** A file that was read, and waits for the learner's word. */
  offered: Backup | undefined
  fault: Fault | undefined
  save: () => void
  choose: () => void
  restore: () => void
  dismiss: () => void
}

export const useBackup = (): BackupFlow => {
  const store = useAppStore()
  const [outcome, setOutcome] = useState<Backup | Fault>()
  const offered = typeof outcome === 'object' ? outcome : undefined

  const save = async (): Promise<undefined> => {
    const savedAt = new Date().toISOString()
    if (await saveFile(backupName(savedAt), writeBackup({ savedAt, data: store.getState() }))) {
      store.dispatch(backupSaved(savedAt))
      store.dispatch(toastShown('backupSaved'))
    }
    return undefined
  }
  const choose = async (): Promise<Backup | Fault | undefined> => {
    const file = await openFile(LARGEST_BACKUP_BYTES)
    if (file === 'cancelled') {
      return undefined
    }
    return file === 'tooLarge' ? file : readBackup(file.text)
  }
  const run = (work: () => Promise<Backup | Fault | undefined>, fault: Fault) => (): void => {
    setOutcome(undefined)
    work().then(setOutcome, () => setOutcome(fault))
  }

  return {
    offered,
    fault: typeof outcome === 'string' ? outcome : undefined,
    save: run(save, 'unsaved'),
    choose: run(choose, 'unreadable'),
    restore: () => {
      setOutcome(undefined)
      if (offered) {
        store.dispatch(restoreBackup(offered.data))
        store.dispatch(toastShown('backupRestored'))
      }
    },
    dismiss: () => setOutcome(undefined),
  }
}
