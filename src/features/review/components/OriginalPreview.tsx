import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { TextButton } from '@/components/TextButton'
import { spacing } from '@/theme'
import { useMarkedText } from '../hooks/useMarkedText'
import { getMainPart, type OriginalProps } from '../utils/originalParts'
import { listExcerpts } from '../utils/textRanges'
import { HighlightedText } from './HighlightedText'
import { PagePreview } from './PagePreview'
import { SourceHeader } from './SourceHeader'

const TextPreview = (props: OriginalProps) => {
  const { source, original, evidence } = props
  const navigation = useNavigation()
  const { heading, body } = useMarkedText(props)
  const excerpts = listExcerpts(body.text, body.highlights)
  const isAbridged = excerpts[0]?.start !== 0 || excerpts[0].end !== body.text.length

  return (
    <Card>
      <SourceHeader source={source} heading={heading} />
      {body.text ? (
        <View style={styles.body}>
          {excerpts.map(range => (
            <HighlightedText key={range.start} markedText={body} range={range} isExcerpt />
          ))}
        </View>
      ) : null}
      {(isAbridged || original.pages.length > 0) && (
        <TextButton
          label={source.kind === 'email' ? 'Show whole email' : 'Show all text'}
          variant="subheadStrong"
          onPress={() => navigation.navigate('Original', { sourceItemId: source.id, evidence })}
        />
      )}
    </Card>
  )
}

/** The parts of an original that the fields came from, as a card in a scrolling screen. */
export const OriginalPreview = (props: OriginalProps) =>
  getMainPart(props) === 'pages' ? (
    <PagePreview
      sourceItemId={props.source.id}
      pages={props.original.pages}
      evidence={props.evidence}
    />
  ) : (
    <TextPreview {...props} />
  )

const styles = StyleSheet.create({
  body: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
})
