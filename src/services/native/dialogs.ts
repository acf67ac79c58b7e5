import { ActionSheetIOS, Alert, Platform } from 'react-native'

import type { Dialogs, MenuAction, MenuOptions } from '../types'
import { showMenuSheet } from './ActionMenuHost'

const CANCEL_LABEL = 'Cancel'

const confirm: Dialogs['confirm'] = options =>
  new Promise(resolve => {
    const { title, message, confirmLabel, cancelLabel = CANCEL_LABEL, isDestructive } = options
    const cancel = () => resolve(false)
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: cancel },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: cancel },
    )
  })

const showMessage: Dialogs['showMessage'] = ({ title, message }) =>
  new Promise(resolve => {
    const close = () => resolve()
    Alert.alert(title, message, [{ text: 'OK', onPress: close }], {
      cancelable: true,
      onDismiss: close,
    })
  })

const findIndices = (actions: MenuAction[], flag: 'isDestructive' | 'isDisabled') =>
  actions.flatMap((action, index) => (action[flag] ? [index] : []))

const showActionSheet = ({ title, message, actions }: MenuOptions) =>
  new Promise<number>(resolve =>
    ActionSheetIOS.showActionSheetWithOptions(
      {
        title,
        message,
        options: [...actions.map(action => action.label), CANCEL_LABEL],
        cancelButtonIndex: actions.length,
        destructiveButtonIndex: findIndices(actions, 'isDestructive'),
        disabledButtonIndices: findIndices(actions, 'isDisabled'),
      },
      resolve,
    ),
  )

const showMenu: Dialogs['showMenu'] = async options => {
  const index = await (Platform.OS === 'ios' ? showActionSheet(options) : showMenuSheet(options))
  return options.actions[index]?.key ?? null
}

export const dialogs: Dialogs = { confirm, showMessage, showMenu }
