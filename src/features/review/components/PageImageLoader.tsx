import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { TextButton } from '@/components/TextButton'
import { useColors } from '@/theme'
import { useAuthenticatedImage } from '../hooks/useAuthenticatedImage'

interface Props {
  path: string
  children: (uri: string) => ReactNode
}

/** Holds a page's downloaded image, so that its view can remount without a connection. */
export const PageImageLoader = ({ path, children }: Props) => {
  const colors = useColors()
  const { uri, hasFailed, retry } = useAuthenticatedImage(path)

  if (hasFailed) {
    return (
      <View style={styles.placeholder}>
        <AppText variant="subhead">Couldn’t load this page</AppText>
        <TextButton label="Retry" variant="bodyStrong" onPress={retry} />
      </View>
    )
  }
  if (!uri) {
    return (
      <View style={styles.placeholder}>
        <ActivityIndicator aria-label="Loading page" color={colors.textSecondary} />
      </View>
    )
  }
  return children(uri)
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
})
