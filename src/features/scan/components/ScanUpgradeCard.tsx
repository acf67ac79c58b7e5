import { useNavigation } from '@react-navigation/native'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { Button } from '@/components/Button'
import { ScanHero } from './ScanHero'

export const ScanUpgradeCard = () => {
  const navigation = useNavigation()
  return (
    <ScanHero
      title="Scan letters with Plus"
      message="Turn letters, flyers, PDFs and screenshots into calendar events.">
      <Button
        label="Upgrade to Plus"
        icon={Sparkles}
        onPress={() => navigation.navigate('Upgrade', { reason: 'scan' })}
      />
    </ScanHero>
  )
}
