import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { CalendarEvent, EventFields, Evidence } from '@/types/api'

/** The limit that led the user to Upgrade. */
export type UpgradeReason = 'calendars' | 'hold' | 'emails' | 'scan' | 'attachments' | 'coOwners'

export type CalendarsStackParamList = {
  Calendars: undefined
  CalendarDetail: { calendarId: string }
  Share: { calendarId: string }
  Search: undefined
}

export type ReviewStackParamList = {
  Review: undefined
}

export type ScanStackParamList = {
  Scan: undefined
}

export type SettingsStackParamList = {
  Settings: undefined
  Account: undefined
}

export type TabParamList = {
  CalendarsTab: NavigatorScreenParams<CalendarsStackParamList> | undefined
  ReviewTab: NavigatorScreenParams<ReviewStackParamList> | undefined
  ScanTab: NavigatorScreenParams<ScanStackParamList> | undefined
  SettingsTab: NavigatorScreenParams<SettingsStackParamList> | undefined
}

export interface EventParams {
  eventId: string
  occurrenceDate?: string | null
}

export interface EventDetailParams extends EventParams {
  /** The event as a list has it, which is shown until its details load, and offline. */
  listedEvent?: CalendarEvent
}

export interface NewEventParams {
  calendarId?: string
  initialFields?: Partial<EventFields>
  /** The unreadable item that this event is added in place of. Saving dismisses its card. */
  sourceItemId?: string
}

/** These screens cover the tab bar, and any screen can open them. */
export type RootStackParamList = {
  SignIn: undefined
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  ReviewDetail: { reviewId: string }
  Camera: { calendarId: string | null }
  EventDetail: EventDetailParams
  EventEditor: EventParams | NewEventParams
  Original: { sourceItemId: string; evidence?: Evidence[] }
  Upgrade: { reason: UpgradeReason } | undefined
}

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>

type TabStackScreenProps<
  ParamList extends Record<string, object | undefined>,
  Name extends keyof ParamList & string,
> = CompositeScreenProps<
  NativeStackScreenProps<ParamList, Name>,
  CompositeScreenProps<BottomTabScreenProps<TabParamList>, RootScreenProps<'Tabs'>>
>

export type CalendarsScreenProps<Name extends keyof CalendarsStackParamList> = TabStackScreenProps<
  CalendarsStackParamList,
  Name
>
export type SettingsScreenProps<Name extends keyof SettingsStackParamList> = TabStackScreenProps<
  SettingsStackParamList,
  Name
>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
