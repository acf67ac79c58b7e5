import type { Evidence, Schemas, SourceItemDetail, SourceSummary } from '@/types/api'

export interface OriginalProps {
  source: SourceSummary
  original: Schemas['Original']
  evidence: Evidence[]
}

export type OriginalPart = 'pages' | 'text'

/** A scan is its pages. An email is its text, unless the event came from an attachment. */
export const getMainPart = ({ source, original, evidence }: OriginalProps): OriginalPart => {
  const prefersPages =
    source.kind !== 'email' || !original.bodyText || evidence.some(({ box }) => box !== null)
  return prefersPages && original.pages.length > 0 ? 'pages' : 'text'
}

/** Where each of the item's events was read. */
export const listItemEvidence = ({ outcomes }: SourceItemDetail): Evidence[] =>
  outcomes.flatMap(outcome => outcome.evidence ?? [])
