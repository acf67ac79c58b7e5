import type { Me } from '@/types/api'

export const isAtEmailLimit = ({ emailsProcessed, emailLimit }: Me) =>
  emailLimit !== null && emailsProcessed >= emailLimit
