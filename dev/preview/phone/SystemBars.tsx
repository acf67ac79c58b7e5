import BatteryFull from 'lucide-react-native/icons/battery-full'
import Plane from 'lucide-react-native/icons/plane'
import Signal from 'lucide-react-native/icons/signal'
import Wifi from 'lucide-react-native/icons/wifi'
import { useStore } from 'zustand'

import { phoneSettings } from '../settings'

export const SystemBars = () => {
  const isOffline = useStore(phoneSettings, settings => settings.isOffline)

  return (
    <div className="system-bars" aria-hidden>
      <div className="status-bar">
        {/* Generated content keeps the clock out of the tests' text queries. */}
        <span className="clock" />
        {isOffline ? (
          <Plane size={16} />
        ) : (
          <>
            <Signal size={16} strokeWidth={2.5} />
            <Wifi size={17} strokeWidth={2.5} />
          </>
        )}
        <BatteryFull size={22} />
      </div>
      <div className="home-indicator" />
    </div>
  )
}
