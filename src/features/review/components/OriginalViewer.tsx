import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { SegmentedControl } from '@/components/SegmentedControl'
import { spacing } from '@/theme'
import { useMarkedText } from '../hooks/useMarkedText'
import { getMainPart, type OriginalPart, type OriginalProps } from '../utils/originalParts'
import { SOURCE_KINDS } from '../utils/sourceKinds'
import { PageViewer } from './PageViewer'
import { SourceHeader } from './SourceHeader'
import { TextViewer } from './TextViewer'

/** Fills its parent with a whole original: its text or its pages. */
export const OriginalViewer = (props: OriginalProps) => {
  const { source, original, evidence } = props
  const [chosenPart, setChosenPart] = useState<OriginalPart | null>(null)
  const { heading, body } = useMarkedText(props)
  const part = chosenPart ?? getMainPart(props)
  const segments: { value: OriginalPart; label: string }[] =
    source.kind === 'email'
      ? [
          { value: 'text', label: 'Email' },
          { value: 'pages', label: 'Attachments' },
        ]
      : [
          { value: 'pages', label: SOURCE_KINDS[source.kind].label },
          { value: 'text', label: 'Text' },
        ]

  return (
    <View style={styles.container}>
      {original.bodyText && original.pages.length > 0 ? (
        <SegmentedControl segments={segments} selectedValue={part} onSelect={setChosenPart} />
      ) : null}
      {part === 'pages' ? (
        <PageViewer pages={original.pages} evidence={evidence} />
      ) : (
        <Card style={styles.card}>
          <SourceHeader source={source} heading={heading} />
          <TextViewer body={body} />
        </Card>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, gap: spacing.gap },
  card: { flexShrink: 1 },
})
