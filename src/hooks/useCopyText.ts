import { useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'

/** Returns a function that copies `text` and shows `confirmation`, such as "Link copied". */
export const useCopyText = () => {
  const { clipboard, haptics } = useServices()
  const showToast = useShowToast()
  return (text: string, confirmation: string) => {
    clipboard.copyText(text)
    haptics.trigger('selection')
    showToast({ message: confirmation })
  }
}
