import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { AppText } from '@/components/AppText'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { GlowingBorder } from '@/components/GlowingBorder'
import { ProgressBar } from '@/components/ProgressBar'
import { usePreviewHeight } from '@/features/review/hooks/usePreviewHeight'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAppContext } from '@/store/AppContext'
import type { ActiveScan } from '@/store/scanStore'
import { createStyleHook, radius, spacing, useColors } from '@/theme'
import { FilePreview } from './FilePreview'

interface Props {
  scan: ActiveScan
  onClose: () => void
}

export const ScanProgress = ({ scan, onClose }: Props) => {
  const styles = useStyles()
  const colors = useColors()
  const height = usePreviewHeight()
  const progress = useStore(useAppContext().scanStore, ({ upload }) =>
    upload?.idempotencyKey === scan.idempotencyKey ? upload.progress : 0,
  )
  // The server holds its response while it reads, so a fully sent upload is already being read.
  const isReading = scan.phase === 'reading' || progress >= 1
  const title = isReading ? 'Reading…' : 'Uploading…'
  useAnnouncement(title)

  return (
    <>
      <View>
        <View style={[styles.preview, { height }]}>
          <FilePreview file={scan.firstFile} iconSize={88} />
        </View>
        {isReading && <GlowingBorder />}
      </View>
      <Card isPadded>
        <View style={styles.row}>
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            {isReading && (
              <AppText variant="subhead" color="textSecondary">
                Looking for the date, time and place.
              </AppText>
            )}
          </View>
          {isReading ? (
            <ActivityIndicator color={colors.action} />
          ) : (
            <AppText aria-hidden color="textSecondary">
              {Math.round(progress * 100)}%
            </AppText>
          )}
        </View>
        {!isReading && <ProgressBar progress={progress} label="Upload progress" />}
      </Card>
      <Button label="Continue in background" variant="secondary" onPress={onClose} />
    </>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    preview: { borderRadius: radius.card, backgroundColor: colors.separator, overflow: 'hidden' },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
    texts: { flex: 1 },
  }),
)
