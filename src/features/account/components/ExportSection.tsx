import Download from 'lucide-react-native/icons/download'
import { UserFacingError } from '@/api/errors'
import { useAction } from '@/api/useAction'
import { Card } from '@/components/Card'
import { ListRow } from '@/components/ListRow'
import { Section } from '@/components/Section'
import { useServices } from '@/services'
import { useApiClient } from '@/store/AppContext'

export const ExportSection = () => {
  const { apiBaseUrl, shareSheet } = useServices()
  const { authHeaders } = useApiClient()
  const exportData = useAction({
    perform: () =>
      shareSheet
        .shareDownload({
          url: `${apiBaseUrl}/me/export`,
          headers: authHeaders,
          fileName: 'letter-calendar.zip',
          mimeType: 'application/zip',
        })
        .catch(() => {
          throw new UserFacingError('Your data couldn’t be exported. Try again later.')
        }),
  })

  return (
    <Section title="Your data" footnote="A ZIP file of your calendars, emails and scans.">
      <Card>
        <ListRow
          title="Export my data"
          icon={Download}
          onPress={exportData.run}
          isPending={exportData.isPending}
        />
      </Card>
    </Section>
  )
}
