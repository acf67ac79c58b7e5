const FILE_SCHEME = 'file://'

export const toFileUri = (path: string) =>
  FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/')

/** react-native-fs strips the scheme from a URI but does not decode it, so give it paths. */
export const toFilePath = (uri: string) =>
  uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri
