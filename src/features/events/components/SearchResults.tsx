import SearchX from 'lucide-react-native/icons/search-x'
import { EmptyState } from '@/components/EmptyState'
import { OfflineBanner } from '@/components/OfflineBanner'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAgenda } from '../hooks/useAgenda'
import { AgendaList } from './agenda/AgendaList'
import { AgendaNote } from './agenda/AgendaNote'

export const SearchResults = ({ searchText }: { searchText: string }) => {
  const agenda = useAgenda({ searchText })
  const { hasNoMatches } = agenda
  const noMatchesTitle = `No results for “${searchText}”`
  useAnnouncement(hasNoMatches ? noMatchesTitle : null)

  const emptyState = hasNoMatches ? (
    <EmptyState
      icon={SearchX}
      title={noMatchesTitle}
      message="Check the spelling or try one word."
    />
  ) : (
    agenda.pastPages.data && <AgendaNote text="No upcoming events match" />
  )
  return (
    <AgendaList
      agenda={agenda}
      header={<OfflineBanner />}
      emptyState={emptyState}
      showsCalendarNames
    />
  )
}
