import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { getData } from '@/api/client'
import { useResource } from '@/api/useResource'
import { Card, Separator } from '@/components/Card'
import { ChoiceRow } from '@/components/ChoiceRow'
import { ListRow } from '@/components/ListRow'
import { ResourceView } from '@/components/ResourceView'
import { Skeleton } from '@/components/Skeleton'
import { TextField } from '@/components/TextField'
import { useServices } from '@/services'
import { spacing } from '@/theme'
import { getZoneCity, getZoneRegion, searchZones } from '../utils/timeZones'

interface Props {
  selectedZone: string
  onSelect: (zone: string) => void
}

export const TimeZoneList = ({ selectedZone, onSelect }: Props) => {
  const deviceZone = useServices().device.getTimeZone()
  const [query, setQuery] = useState('')
  const zones = useResource({
    key: ['timezones'],
    load: async api => (await getData(api.GET('/timezones'))).items,
    isPersisted: false,
  })
  // A fixed height keeps the search field still while the results shrink.
  const { height } = useWindowDimensions()

  const renderZone = ({ item: zone }: { item: string }) => (
    <ChoiceRow
      label={getZoneCity(zone)}
      detail={zone === deviceZone ? 'This phone’s time zone' : getZoneRegion(zone)}
      isSelected={zone === selectedZone}
      onPress={() => onSelect(zone)}
    />
  )

  return (
    <View style={[styles.container, { height }]}>
      <Card>
        <TextField
          label="Search cities"
          icon={Search}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          enterKeyHint="search"
        />
      </Card>
      <ResourceView resource={zones} skeleton={<Skeleton rowCounts={[4]} />}>
        {names => (
          <Card style={styles.results}>
            <FlatList
              data={searchZones(names, query, [selectedZone, deviceZone])}
              keyExtractor={zone => zone}
              renderItem={renderZone}
              initialNumToRender={15}
              ItemSeparatorComponent={Separator}
              ListEmptyComponent={
                <ListRow title="No city found" subtitle="Try the nearest large city." />
              }
              keyboardShouldPersistTaps="handled"
            />
          </Card>
        )}
      </ResourceView>
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, gap: spacing.gap },
  results: { flexShrink: 1 },
})
