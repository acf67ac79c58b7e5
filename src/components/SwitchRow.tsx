import { Switch } from 'react-native'
import { useColors } from '@/theme'
import { ListRow } from './ListRow'

interface Props {
  label: string
  value: boolean
  onValueChange: (value: boolean) => void
  disabled?: boolean
}

export const SwitchRow = ({ label, ...switchProps }: Props) => {
  const colors = useColors()
  return (
    <ListRow
      title={label}
      trailing={
        <Switch
          {...switchProps}
          accessibilityLabel={label}
          trackColor={{ false: colors.decoration, true: colors.brandSecondary }}
          thumbColor={colors.onBrand}
        />
      }
    />
  )
}
