import { StyleSheet } from 'react-native'
import { Card } from '@/components/Card'
import { DraftTextField } from './DraftTextField'
import type { GroupProps } from './types'

export const NotesGroup = ({ form, previous }: GroupProps) => (
  <Card>
    <DraftTextField
      form={form}
      previous={previous}
      field="notes"
      label="Notes"
      style={styles.input}
    />
  </Card>
)

const styles = StyleSheet.create({
  input: { minHeight: 100 },
})
