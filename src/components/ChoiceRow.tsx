import Check from 'lucide-react-native/icons/check'
import { StyleSheet } from 'react-native'
import { DISABLED_OPACITY, useColors } from '@/theme'
import { ColorDot } from './ColorMark'
import { ListRow } from './ListRow'
import { Touchable } from './Touchable'

export interface ChoiceRowProps {
  label: string
  detail?: string
  dotColor?: string
  disabled?: boolean
}

interface Props extends ChoiceRowProps {
  isSelected: boolean
  onPress: () => void
}

export const ChoiceRow = ({ label, detail, dotColor, disabled, isSelected, onPress }: Props) => {
  const colors = useColors()
  return (
    <Touchable
      feedback="highlight"
      role="radio"
      aria-label={detail ? `${label}, ${detail}` : label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={disabled && styles.disabled}>
      <ListRow
        title={label}
        subtitle={detail}
        isStrong={isSelected}
        leading={dotColor ? <ColorDot color={dotColor} /> : null}
        trailing={isSelected && <Check size={20} strokeWidth={2.5} color={colors.action} />}
      />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  disabled: { opacity: DISABLED_OPACITY },
})
