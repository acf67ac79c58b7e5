import { create } from 'zustand'

import { AppText } from '@/components/AppText'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Sheet } from '@/components/Sheet'

import type { MenuOptions } from '../types'

const NO_SELECTION = -1

interface MenuState extends MenuOptions {
  isVisible: boolean
  selectedIndex: number
  resolve?: (selectedIndex: number) => void
}

const useMenu = create<MenuState>(() => ({
  actions: [],
  isVisible: false,
  selectedIndex: NO_SELECTION,
}))

const resolveMenu = () => {
  const { resolve, selectedIndex } = useMenu.getState()
  resolve?.(selectedIndex)
}

/** Resolves with the index of the chosen action, or -1, once the sheet has closed. */
export const showMenuSheet = (options: MenuOptions) =>
  new Promise<number>(resolve => {
    resolveMenu()
    useMenu.setState({ ...options, isVisible: true, selectedIndex: NO_SELECTION, resolve }, true)
  })

/** Android has no system action sheet, and its alert takes at most three buttons. */
export const ActionMenuHost = () => {
  const { title = 'Options', message, actions, isVisible } = useMenu()
  const close = (selectedIndex: number) => useMenu.setState({ isVisible: false, selectedIndex })

  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={() => close(NO_SELECTION)}
      onClosed={resolveMenu}>
      {message ? <AppText color="textSecondary">{message}</AppText> : null}
      <Card>
        {actions.map((action, index) => (
          <ListRow
            key={action.key}
            title={action.label}
            color={action.isDestructive ? 'danger' : 'text'}
            hasChevron={false}
            disabled={action.isDisabled}
            onPress={() => close(index)}
          />
        ))}
      </Card>
    </Sheet>
  )
}
