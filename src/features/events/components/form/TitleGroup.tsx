import { Card } from '@/components/Card'
import { DraftTextField } from './DraftTextField'
import { EvidenceBar } from './EvidenceBar'
import type { GroupProps } from './types'

const singleParagraphProps = { submitBehavior: 'blurAndSubmit', enterKeyHint: 'done' } as const

interface Props extends GroupProps {
  autoFocus?: boolean
}

export const TitleGroup = ({ evidence, autoFocus, ...fieldProps }: Props) => (
  <Card>
    <DraftTextField
      {...fieldProps}
      {...singleParagraphProps}
      field="title"
      label="Title"
      isStrong
      autoFocus={autoFocus}
      leading={evidence?.title && <EvidenceBar field="title" />}
    />
    <DraftTextField
      {...fieldProps}
      {...singleParagraphProps}
      field="location"
      label="Location"
      autoCapitalize="words"
      leading={evidence?.location && <EvidenceBar field="location" />}
    />
  </Card>
)
