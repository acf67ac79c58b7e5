import { useNavigation } from '@react-navigation/native'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { Button } from '@/components/Button'
import { ScanHero } from './ScanHero'

export const ScanUpgradeCard = () => {
  const navigation = useNavigation()
  return (
    <ScanHero
      title="Scan letters with Plus"
      message="Snap a letter or flyer, or pick a PDF or screenshot. We'll find the date, time and place.">
      <Button
        label="Upgrade to Plus"
        icon={Sparkles}
        onPress={() => navigation.navigate('Upgrade', { reason: 'scan' })}
      />
    </ScanHero>
  )
}
