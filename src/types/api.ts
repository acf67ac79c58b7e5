import type { components } from '@/api/schema'

export type Schemas = components['schemas']

export type Me = Schemas['Me']
export type ClientConfig = Schemas['ClientConfig']
export type Calendar = Schemas['CalendarView']
export type CalendarEvent = Schemas['EventView']
export type EventDetail = Schemas['EventDetail']
export type EventFields = Schemas['EventFields']
export type Invite = Schemas['InviteView']
export type Member = Schemas['MemberView']
export type Review = Schemas['ReviewView']
export type ReviewDetail = Schemas['ReviewDetail']
export type SourceItem = Schemas['SourceItemView']
export type SourceKind = Schemas['SourceKind']
export type SourceSummary = Schemas['SourceSummary']
