import FileText from 'lucide-react-native/icons/file-text'
import { useState } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { IconTile } from '@/components/IconTile'
import type { LocalFile } from '@/services'
import { isImage } from '../utils/validateFile'

interface Props {
  file: LocalFile | null
  iconSize: number
}

/** Fills its parent with the picture, or with an icon for a file that the phone cannot draw. */
export const FilePreview = ({ file, iconSize }: Props) => {
  const [hasFailed, setHasFailed] = useState(false)
  return (
    <View aria-hidden style={styles.container}>
      {file && isImage(file) && !hasFailed ? (
        <Image source={{ uri: file.uri }} onError={() => setHasFailed(true)} style={styles.image} />
      ) : (
        <IconTile icon={FileText} size={iconSize} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  image: { width: '100%', height: '100%' },
})
