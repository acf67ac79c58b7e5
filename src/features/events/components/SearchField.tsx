import CircleX from 'lucide-react-native/icons/circle-x'
import Search from 'lucide-react-native/icons/search'
import { StyleSheet, View } from 'react-native'
import { Card } from '@/components/Card'
import { IconButton } from '@/components/IconButton'
import { TextField } from '@/components/TextField'
import { MAX_CONTENT_WIDTH, spacing } from '@/theme'

/** The server's limit. */
const MAX_SEARCH_LENGTH = 200

interface Props {
  text: string
  onChange: (text: string) => void
}

export const SearchField = ({ text, onChange }: Props) => (
  <View style={styles.container}>
    <Card>
      <TextField
        label="Search events"
        placeholder="Title, place or notes"
        icon={Search}
        value={text}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        trailing={
          text !== '' && (
            <IconButton
              icon={CircleX}
              label="Clear search"
              color="textSecondary"
              size={20}
              onPress={() => onChange('')}
              style={styles.clearButton}
            />
          )
        }
      />
    </Card>
  </View>
)

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  clearButton: { marginRight: -spacing.gap },
})
