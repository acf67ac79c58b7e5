import { Text, type TextProps } from 'react-native'
import { type ColorName, type TextVariant, typography, useColors } from '@/theme'

interface Props extends TextProps {
  variant?: TextVariant
  color?: ColorName
  align?: 'left' | 'center' | 'right'
}

export const AppText = ({ variant = 'body', color = 'text', align, style, ...props }: Props) => {
  const colors = useColors()
  return (
    <Text
      {...props}
      style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    />
  )
}
