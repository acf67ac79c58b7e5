import './Phone.css'

import { App } from '../../../App'
import { createControls } from '../controls'
import { createPreviewServices } from '../services'
import { DialogHost } from './DialogHost'
import { SystemBars } from './SystemBars'

const services = createPreviewServices()
window.preview = createControls(services)

export const Phone = () => (
  <div className="phone">
    <App services={services} navigationRef={window.preview.navigation} />
    <SystemBars />
    <DialogHost dialogs={services.dialogs} />
  </div>
)
