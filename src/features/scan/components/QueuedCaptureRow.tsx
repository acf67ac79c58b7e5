import { useNavigation } from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { useMe } from '@/api/resources'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { ErrorText } from '@/components/ErrorText'
import { IconButton } from '@/components/IconButton'
import { ProgressBar } from '@/components/ProgressBar'
import { SOURCE_KINDS } from '@/features/review/utils/sourceKinds'
import { useDateFormat } from '@/hooks/useDateFormat'
import { useServices } from '@/services'
import { useAppContext, useIsOnline } from '@/store/AppContext'
import { isSentAutomatically, type QueuedCapture } from '@/store/captureQueueStore'
import { radius, spacing } from '@/theme'
import type { Calendar } from '@/types/api'
import { formatCount } from '@/utils/formatCount'
import { useCaptureActions } from '../hooks/useCaptureActions'
import { useStoredFile } from '../hooks/useStoredFile'
import { isFileFailure } from '../utils/scanRequests'
import { FilePreview } from './FilePreview'

const THUMBNAIL_SIZE = 44

const describeDelay = ({ failure }: QueuedCapture, isOnline: boolean) => {
  if (!isOnline) {
    return 'It will be sent when you’re back online.'
  }
  return failure && failure.code !== 'offline'
    ? `${failure.message.replace(/\.$/, '')}. We’ll keep trying.`
    : 'Waiting to be sent'
}

interface Props {
  capture: QueuedCapture
  calendars: Calendar[]
}

export const QueuedCaptureRow = ({ capture, calendars }: Props) => {
  const { idempotencyKey, storedNames, failure, isDraft } = capture
  const { dialogs } = useServices()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const needsPlus = useMe().data?.canScan === false
  const { formatTimestamp } = useDateFormat()
  const { submitCapture, deleteCapture } = useCaptureActions()
  const firstFile = useStoredFile(storedNames[0])
  const progress = useStore(useAppContext().scanStore, ({ upload }) =>
    upload?.idempotencyKey === idempotencyKey ? upload.progress : null,
  )

  const refusal = failure?.isTemporary === false ? failure : null
  const canSend = isDraft || (refusal !== null && !isFileFailure(refusal))
  const targetName = calendars.find(({ id }) => id === capture.calendarId)?.name
  const otherCalendars = calendars.filter(({ id, canEdit }) => canEdit && id !== capture.calendarId)
  const title =
    storedNames.length > 1
      ? formatCount(storedNames.length, 'page')
      : SOURCE_KINDS[capture.pickedKind ?? 'camera'].label
  const timestamp = formatTimestamp(new Date(capture.capturedAt))

  const changeCalendar = async () => {
    const actions = otherCalendars.map(({ id, name }) => ({ key: id, label: name }))
    const calendarId = await dialogs.showMenu({ title: 'Add to', actions })
    if (calendarId) {
      submitCapture({ ...capture, calendarId }, firstFile)
    }
  }

  const confirmDiscard = async () => {
    const isConfirmed = await dialogs.confirm({
      title: 'Discard this scan?',
      message: 'It will be deleted from this phone and won’t be sent.',
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (isConfirmed) {
      await deleteCapture(capture)
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <View style={styles.thumbnail}>
          <FilePreview file={firstFile} iconSize={THUMBNAIL_SIZE} />
        </View>
        <View accessible style={styles.texts}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {targetName ? `${title} for ${targetName}` : title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {isSentAutomatically(capture) && progress === null
              ? `${timestamp} · ${describeDelay(capture, isOnline)}`
              : `Scanned ${timestamp}`}
          </AppText>
        </View>
        <IconButton
          icon={Trash}
          label={`Discard scan from ${timestamp}`}
          color="textSecondary"
          size={20}
          disabled={progress !== null}
          onPress={confirmDiscard}
          style={styles.discardButton}
        />
      </View>
      {progress !== null && <ProgressBar progress={progress} label="Uploading" />}
      <ErrorText message={refusal?.message} />
      {canSend && needsPlus && (
        <Button
          label="Upgrade to send"
          variant="tinted"
          isCompact
          onPress={() => navigation.navigate('Upgrade', { reason: 'scan' })}
        />
      )}
      {canSend && !needsPlus && (
        <ButtonRow>
          {otherCalendars.length > 0 && (
            <Button label="Other calendar" variant="tinted" isCompact onPress={changeCalendar} />
          )}
          <Button
            label={isDraft ? 'Send' : 'Try again'}
            variant="tinted"
            isCompact
            // A calendar that has since been deleted gives way to the default one.
            onPress={() =>
              submitCapture(targetName ? capture : { ...capture, calendarId: null }, firstFile)
            }
          />
        </ButtonRow>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { gap: spacing.gap, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.small,
    overflow: 'hidden',
  },
  texts: { flex: 1 },
  discardButton: { marginHorizontal: -spacing.sm },
})
