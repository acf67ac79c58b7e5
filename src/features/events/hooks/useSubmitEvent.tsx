import { useNavigation } from '@react-navigation/native'
import { useLayoutEffect } from 'react'
import { Keyboard } from 'react-native'
import type { Api } from '@/api/client'
import { getErrorMessage } from '@/api/errors'
import { useAction } from '@/api/useAction'
import { HeaderTextButton } from '@/components/HeaderButtons'
import type { RootScreenProps } from '@/navigation/types'
import { useServices } from '@/services'
import { useShowToast } from '@/store/AppContext'
import { isStaleSequenceError } from '../utils/eventRequests'
import { useDiscardGuard } from './useDiscardGuard'
import type { EventForm } from './useEventForm'

const FIELD_ERROR_MESSAGE = 'Fix the marked fields to save'

interface Options {
  form: EventForm
  save: (api: Api) => Promise<unknown>
  successMessage: string
}

/** Puts Save in the editor's header. Returns a function that closes the editor without asking. */
export const useSubmitEvent = ({ form, save, successMessage }: Options) => {
  const navigation = useNavigation<RootScreenProps<'EventEditor'>['navigation']>()
  const { haptics } = useServices()
  const showToast = useShowToast()
  const leave = useDiscardGuard(form.hasChanges)
  // Event Detail closes too, so the user is back at the list.
  const closeEditor = () => leave(() => navigation.popToTop())

  const action = useAction({
    perform: save,
    invalidates: ['events', 'calendars', 'reviews', 'sourceItems'],
    errorDisplay: 'inline',
    onSuccess: () => {
      haptics.trigger('success')
      showToast({ message: successMessage })
      closeEditor()
    },
    onError: error => {
      haptics.trigger('error')
      if (!isStaleSequenceError(error)) {
        const message = form.showServerErrors(error) ? FIELD_ERROR_MESSAGE : getErrorMessage(error)
        showToast({ message, isError: true })
      }
    },
  })

  const submit = () => {
    Keyboard.dismiss()
    if (form.validate()) {
      action.run()
    } else {
      showToast({ message: FIELD_ERROR_MESSAGE, isError: true })
    }
  }

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () => (
        <HeaderTextButton label="Save" isStrong isPending={action.isPending} onPress={submit} />
      ),
    })
  })

  return closeEditor
}
