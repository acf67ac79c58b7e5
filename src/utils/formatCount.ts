/** "1 event", "2 events". For nouns whose plural adds an s. */
export const formatCount = (count: number, noun: string) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`
