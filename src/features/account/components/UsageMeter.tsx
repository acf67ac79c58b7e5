import { StyleSheet, View } from 'react-native'
import { AppText } from '@/components/AppText'
import { ProgressBar } from '@/components/ProgressBar'
import { useDateFormat } from '@/hooks/useDateFormat'
import { spacing } from '@/theme'
import type { Me } from '@/types/api'
import { parseApiDate } from '@/utils/eventDates'
import { isAtEmailLimit } from '../utils/isAtEmailLimit'

export const UsageMeter = ({ me }: { me: Me }) => {
  const { formatLongDate } = useDateFormat()
  const { emailsProcessed, emailLimit, plusExpiresAt } = me
  const isAtLimit = isAtEmailLimit(me)
  const isSingular = emailLimit === null && emailsProcessed === 1

  const getCaption = () => {
    if (emailLimit === null) {
      return plusExpiresAt
        ? `No monthly limit. Active until ${formatLongDate(parseApiDate(plusExpiresAt))}`
        : 'No monthly limit'
    }
    const resetDate = formatLongDate(parseApiDate(me.usageResetsOn))
    return isAtLimit
      ? `Monthly limit reached. New emails won’t be read until ${resetDate}.`
      : `Resets on ${resetDate}`
  }

  return (
    <View style={styles.meter}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{me.tier === 'plus' ? 'Plus' : 'Free'}</AppText>
        <AppText variant="subhead" color="textSecondary">
          <AppText variant="subheadStrong">
            {emailLimit === null ? emailsProcessed : `${emailsProcessed} / ${emailLimit}`}
          </AppText>
          {isSingular ? ' email this month' : ' emails this month'}
        </AppText>
      </View>
      {emailLimit !== null && (
        <ProgressBar
          label="Emails used this month"
          progress={emailsProcessed / emailLimit}
          isWarning={isAtLimit}
        />
      )}
      <AppText variant="caption" color={isAtLimit ? 'warning' : 'textSecondary'}>
        {getCaption()}
      </AppText>
    </View>
  )
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.gap,
  },
})
