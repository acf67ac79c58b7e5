import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { spacing } from '@/theme'
import type { CalendarEvent } from '@/types/api'
import { useDeleteEvent } from '../hooks/useDeleteEvent'

interface Props {
  event: CalendarEvent
  onDeleted: () => void
}

export const DeleteEventButton = ({ event, onDeleted }: Props) => {
  const { confirmAndDelete, isDeleting } = useDeleteEvent(event, onDeleted)
  return (
    <Button
      label="Delete event"
      variant="destructive"
      isPending={isDeleting}
      onPress={confirmAndDelete}
      style={styles.button}
    />
  )
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
})
