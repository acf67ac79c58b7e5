import { useState } from 'react'
import { useDiscardGuard } from '@/features/events/hooks/useDiscardGuard'
import { CapturedPages } from '@/features/scan/components/CapturedPages'
import { LiveCamera } from '@/features/scan/components/LiveCamera'
import { useCaptureDraft } from '@/features/scan/hooks/useCaptureDraft'
import type { RootScreenProps } from '@/navigation/types'
import type { LocalFile } from '@/services'

export const CameraScreen = ({ navigation, route }: RootScreenProps<'Camera'>) => {
  const draft = useCaptureDraft(route.params.calendarId)
  const [pageIndex, setPageIndex] = useState(0)
  const [isLive, setIsLive] = useState(true)
  const [isTorchOn, setIsTorchOn] = useState(false)
  const pageCount = draft.pages.length
  const leave = useDiscardGuard(pageCount > 0, {
    title: pageCount > 1 ? 'Discard these photos?' : 'Discard this photo?',
    cancelLabel: 'Keep',
    onDiscard: draft.discard,
  })

  const savePage = async (file: LocalFile) => {
    await draft.savePage(pageIndex, file)
    setIsLive(false)
  }

  if (isLive) {
    return (
      <LiveCamera
        pageIndex={pageIndex}
        pageCount={pageCount}
        isTorchOn={isTorchOn}
        onTorchChange={setIsTorchOn}
        onCapture={savePage}
        onShowPages={() => {
          setPageIndex(Math.min(pageIndex, pageCount - 1))
          setIsLive(false)
        }}
        onClose={() => navigation.goBack()}
      />
    )
  }
  return (
    <CapturedPages
      pages={draft.pages}
      selectedIndex={pageIndex}
      onSelect={setPageIndex}
      onRetake={() => setIsLive(true)}
      onAddPage={() => {
        setPageIndex(pageCount)
        setIsLive(true)
      }}
      onUse={() => {
        draft.submit()
        leave(() => navigation.goBack())
      }}
      onClose={() => navigation.goBack()}
    />
  )
}
