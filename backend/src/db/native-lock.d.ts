declare module 'fs-native-extensions' {
  /** Takes an exclusive lock on an open file, which the system releases when the process ends. */
  export function tryLock(fd: number): boolean;
}
