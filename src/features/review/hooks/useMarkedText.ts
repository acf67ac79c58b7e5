import { useMemo } from 'react'
import type { OriginalProps } from '../utils/originalParts'
import { getSourceTitle } from '../utils/sourceKinds'
import { listHighlights, separateHeading } from '../utils/textRanges'

/** An original's heading and body, each with the highlights that lie in it. */
export const useMarkedText = ({ source, original, evidence }: OriginalProps) => {
  const heading = getSourceTitle(source)
  const text = original.bodyText ?? ''
  return useMemo(
    () => separateHeading(heading, { text, highlights: listHighlights(text, evidence) }),
    [heading, text, evidence],
  )
}
