import type { Permission, PermissionStatus } from '@/services'

export class FakePermission implements Permission {
  permission: PermissionStatus = 'undetermined'

  /** Stands in for the system prompt. Resolve with false to deny. */
  showPrompt = async (): Promise<boolean> => true

  getPermission = async () => this.permission

  requestPermission = async () => {
    if (this.permission === 'undetermined') {
      this.permission = (await this.showPrompt()) ? 'granted' : 'denied'
    }
    return this.permission
  }
}
