import { exists, unlink } from '@dr.pogodin/react-native-fs'

/** Deletes a file, or a directory with its contents. `unlink` alone rejects a missing path. */
export const deletePath = async (path: string) => {
  if (await exists(path)) {
    await unlink(path)
  }
}
