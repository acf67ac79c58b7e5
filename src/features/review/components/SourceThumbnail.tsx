import { Image, StyleSheet } from 'react-native'
import { IconTile } from '@/components/IconTile'
import type { SourceSummary } from '@/types/api'
import { useAuthenticatedImage } from '../hooks/useAuthenticatedImage'
import { SOURCE_KINDS } from '../utils/sourceKinds'

interface Props {
  source: SourceSummary
  size?: number
}

const PageThumbnail = ({ source, size, path }: Required<Props> & { path: string }) => {
  const { uri } = useAuthenticatedImage(path)
  if (!uri) {
    return <IconTile icon={SOURCE_KINDS[source.kind].icon} size={size} />
  }
  return (
    <Image aria-hidden source={{ uri }} style={[styles.image, { width: size, height: size }]} />
  )
}

/** The item's first page, or the icon of its kind while there is no picture. */
export const SourceThumbnail = ({ source, size = 32 }: Props) =>
  source.thumbnailPath ? (
    <PageThumbnail source={source} size={size} path={source.thumbnailPath} />
  ) : (
    <IconTile icon={SOURCE_KINDS[source.kind].icon} size={size} />
  )

const styles = StyleSheet.create({
  image: { borderRadius: 8 },
})
