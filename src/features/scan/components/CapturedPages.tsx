import Check from 'lucide-react-native/icons/check'
import FilePlus from 'lucide-react-native/icons/file-plus'
import RotateCcw from 'lucide-react-native/icons/rotate-ccw'
import { Image, ScrollView, StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { ButtonRow } from '@/components/ButtonRow'
import { Touchable } from '@/components/Touchable'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { createStyleHook, MIN_TOUCH_SIZE, radius, spacing } from '@/theme'
import type { DraftPage } from '../hooks/useCaptureDraft'
import { MAX_PAGE_COUNT } from '../utils/validateFile'
import { CameraFrame } from './CameraFrame'

interface Props {
  pages: DraftPage[]
  selectedIndex: number
  onSelect: (index: number) => void
  onRetake: () => void
  onAddPage: () => void
  onUse: () => void
  onClose: () => void
}

/** Shows a page that was just taken, to retake or use. */
export const CapturedPages = ({ pages, selectedIndex, onSelect, ...handlers }: Props) => {
  const styles = useStyles()
  const hasSeveralPages = pages.length > 1
  const title = hasSeveralPages ? `Page ${selectedIndex + 1} of ${pages.length}` : 'Is it readable?'
  useAnnouncement(title)

  const controls = (
    <>
      {hasSeveralPages && (
        <ScrollView horizontal contentContainerStyle={styles.thumbnails}>
          {pages.map((page, index) => (
            <Touchable
              key={page.storedName}
              aria-label={`Page ${index + 1}`}
              aria-selected={index === selectedIndex}
              onPress={() => onSelect(index)}
              style={[styles.thumbnail, index === selectedIndex && styles.selectedThumbnail]}>
              <Image source={{ uri: page.file.uri }} style={styles.image} />
            </Touchable>
          ))}
        </ScrollView>
      )}
      <ButtonRow>
        <Button
          label="Retake"
          icon={RotateCcw}
          variant="overlay"
          isCompact
          onPress={handlers.onRetake}
        />
        <Button
          label="Add a page"
          icon={FilePlus}
          variant="overlay"
          isCompact
          disabled={pages.length >= MAX_PAGE_COUNT}
          onPress={handlers.onAddPage}
        />
      </ButtonRow>
      <Button
        label={hasSeveralPages ? `Use ${pages.length} pages` : 'Use photo'}
        icon={Check}
        onPress={handlers.onUse}
      />
    </>
  )

  return (
    <CameraFrame title={title} onClose={handlers.onClose} controls={controls}>
      <Image
        accessible
        aria-label="Your photo"
        source={{ uri: pages[selectedIndex]?.file.uri }}
        resizeMode="contain"
        style={styles.image}
      />
    </CameraFrame>
  )
}

const useStyles = createStyleHook(colors =>
  StyleSheet.create({
    image: { width: '100%', height: '100%' },
    thumbnails: { flexGrow: 1, justifyContent: 'center', gap: spacing.sm },
    thumbnail: {
      width: MIN_TOUCH_SIZE,
      height: 56,
      borderWidth: 2,
      borderColor: colors.inverseSurface,
      borderRadius: radius.small,
      overflow: 'hidden',
    },
    selectedThumbnail: { borderColor: colors.brand },
  }),
)
