import type { ComponentProps } from 'react'
import { StyleSheet, View } from 'react-native'
import { TextField } from '@/components/TextField'
import { spacing, useColors } from '@/theme'
import { PreviousValue } from './PreviousValue'
import type { GroupProps } from './types'

interface Props extends Omit<GroupProps, 'evidence'>, ComponentProps<typeof TextField> {
  field: 'title' | 'location' | 'notes'
}

/** Multiline, so that a long value wraps and can be read whole. */
export const DraftTextField = ({ form, previous, field, style, ...textFieldProps }: Props) => {
  const colors = useColors()
  const value = form.draft[field]
  const previousText = previous?.[field] ?? ''
  const isChanged = Boolean(previous) && value.trim() !== previousText
  return (
    <View>
      <TextField
        multiline
        scrollEnabled={false}
        value={value}
        onChangeText={text => form.update({ [field]: text })}
        error={form.errors[field]}
        style={[style, isChanged && { color: colors.warning }]}
        {...textFieldProps}
      />
      {isChanged && (
        <PreviousValue
          text={previousText}
          style={[styles.previous, textFieldProps.leading ? styles.indented : null]}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  previous: { marginTop: -spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  indented: { paddingLeft: spacing.xl },
})
