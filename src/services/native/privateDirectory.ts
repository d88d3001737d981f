import { Platform } from 'react-native';
import RNFS from 'react-native-fs';

/** iOS moves the app container on each update, so absolute paths are never stored. */
function getRootDirectory(): string {
  const base =
    Platform.OS === 'ios' ? RNFS.LibraryDirectoryPath : RNFS.DocumentDirectoryPath;
  return `${base}/private`;
}

/** Returns the absolute path, without a URI scheme, of a path in the private directory. */
export function resolvePath(relativePath: string): string {
  return `${getRootDirectory()}/${relativePath}`;
}

/** Creates the parent directories of `relativePath` and returns its absolute path. */
export async function prepareWritablePath(relativePath: string): Promise<string> {
  // Android needs no flag: the manifest disables backup for the whole app.
  await RNFS.mkdir(getRootDirectory(), { NSURLIsExcludedFromBackupKey: true });
  const path = resolvePath(relativePath);
  await RNFS.mkdir(path.slice(0, path.lastIndexOf('/')));
  return path;
}
