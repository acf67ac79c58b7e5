import Check from 'lucide-react-native/icons/check'
import { StyleSheet, View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { useServices } from '@/services'
import { MIN_TOUCH_SIZE, spacing, useColors } from '@/theme'
import { CALENDAR_COLORS } from '../utils/calendarColors'

interface Props {
  color: string
  onChange: (color: string) => void
}

export const ColorPicker = ({ color, onChange }: Props) => {
  const colors = useColors()
  const { haptics } = useServices()
  const selectColor = (value: string) => {
    haptics.trigger('selection')
    onChange(value)
  }
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.row}>
      {CALENDAR_COLORS.map(({ name, value }) => {
        const isSelected = value === color.toUpperCase()
        return (
          <Touchable
            key={value}
            role="radio"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => selectColor(value)}
            style={styles.cell}>
            <View style={[styles.swatch, { backgroundColor: value }]}>
              {isSelected && <Check size={20} strokeWidth={3} color={colors.onBrand} />}
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', padding: spacing.sm },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  swatch: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 36,
    height: 36,
    borderRadius: 18,
  },
})
