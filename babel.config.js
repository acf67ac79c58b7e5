/** Xcode, Gradle and `npm run bundle` all compile through this file, so one check covers them. */
const checkReleaseAddress = ({ API_BASE_URL }) => {
  if (!/^https:\/\/[^\s/]+\S*$/.test(API_BASE_URL ?? '')) {
    throw new Error(
      `A release build needs the server's https:// address, but API_BASE_URL=${API_BASE_URL}. ` +
        'See docs/phone.md.',
    )
  }
}

}
