import { formatDay } from './dates'
import type { Email } from './mail'

export const createClearEmail = (day: Date): Email => ({
  subject: 'Piano recital',
  text: `Hello,\n\nThe piano recital is on ${formatDay(day)} from 6pm to 7:30pm at St Mary's Hall.`,
})

export const createEmailWithoutTime = (day: Date): Email => ({
  subject: 'School photo day',
  text: `Dear parents,\n\nSchool photo day is on ${formatDay(day)}. Please send your child in full uniform.`,
})

/** Moves "Dentist check-up" from 15:40 to 16:20. */
export const createMoveEmail = (day: Date): Email => ({
  from: 'Bridge Street Dental <reception@dental.example>',
  subject: 'Change to your appointment',
  text: `Hello,\n\nWe have had to move your dentist check-up on ${formatDay(day)} from 3:40pm to 4:20pm.`,
})

/** Cancels "Dentist check-up" at 15:40. */
export const createCancellationEmail = (day: Date): Email => ({
  from: 'Bridge Street Dental <reception@dental.example>',
  subject: 'Dentist check-up cancelled',
  text: `Hello,\n\nWe are sorry that your dentist check-up on ${formatDay(day)} at 3:40pm has been cancelled.`,
})
