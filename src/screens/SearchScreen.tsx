import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { ScrollView } from 'react-native'
import { EmptyState } from '@/components/EmptyState'
import { ScreenFrame } from '@/components/ScreenFrame'
import { useScrollProps } from '@/components/useScrollProps'
import { SearchField } from '@/features/events/components/SearchField'
import { SearchResults } from '@/features/events/components/SearchResults'
import { useDebouncedValue } from '@/hooks/useDebouncedValue'

const SEARCH_DELAY_MS = 250

export const SearchScreen = () => {
  const [text, setText] = useState('')
  const searchText = useDebouncedValue(text.trim(), SEARCH_DELAY_MS)
  const scrollProps = useScrollProps({})
  return (
    <ScreenFrame>
      <SearchField text={text} onChange={setText} />
      {searchText ? (
        <SearchResults searchText={searchText} />
      ) : (
        <ScrollView {...scrollProps}>
          <EmptyState
            icon={Search}
            title="Search all your calendars"
            message="Find an event by a word from its title, place or notes."
          />
        </ScrollView>
      )}
    </ScreenFrame>
  )
}
