import type { LucideIcon } from 'lucide-react-native'
import Camera from 'lucide-react-native/icons/camera'
import FileText from 'lucide-react-native/icons/file-text'
import ImageIcon from 'lucide-react-native/icons/image'
import Mail from 'lucide-react-native/icons/mail'
import Smartphone from 'lucide-react-native/icons/smartphone'
import type { SourceKind, SourceSummary } from '@/types/api'

export const SOURCE_KINDS: Record<SourceKind, { icon: LucideIcon; label: string }> = {
  email: { icon: Mail, label: 'Email' },
  camera: { icon: Camera, label: 'Photo' },
  photo: { icon: ImageIcon, label: 'Photo' },
  pdf: { icon: FileText, label: 'PDF' },
  screenshot: { icon: Smartphone, label: 'Screenshot' },
}

export const getSourceTitle = ({ subject, kind }: SourceSummary): string =>
  subject || SOURCE_KINDS[kind].label
