import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { getErrorMessage } from '@/api/errors'
import { Banner } from '@/components/Banner'
import { Button } from '@/components/Button'
import { TextButton } from '@/components/TextButton'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { spacing, type Tone } from '@/theme'
import { type PurchaseOutcome, usePurchase } from '../hooks/usePurchase'

export const PurchaseControls = () => {
  const [notice, setNotice] = useState<{ message: string; tone: Tone } | null>(null)
  useAnnouncement(notice?.message)

  const handlers = {
    onOutcome: ({ hasPlus, message }: PurchaseOutcome) =>
      setNotice(hasPlus ? null : { message, tone: 'action' }),
    onError: (error: Error) => setNotice({ message: getErrorMessage(error), tone: 'danger' }),
  }
  const buy = usePurchase({ kind: 'buy', ...handlers })
  const restore = usePurchase({ kind: 'restore', ...handlers })

  const startPurchase = (purchase: typeof buy) => {
    setNotice(null)
    purchase.run()
  }

  return (
    <>
      {notice && (
        <View style={styles.notice}>
          <Banner {...notice} />
        </View>
      )}
      <Button
        label="Buy Plus"
        onPress={() => startPurchase(buy)}
        isPending={buy.isPending}
        disabled={restore.isPending}
      />
      <TextButton
        label="Restore purchases"
        onPress={() => startPurchase(restore)}
        isPending={restore.isPending}
        disabled={buy.isPending}
      />
    </>
  )
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.sm },
})
