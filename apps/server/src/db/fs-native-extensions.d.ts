declare module 'fs-native-extensions' {
  /** Takes the operating system's exclusive lock on an open file, unless another holds it. */
  export function tryLock(fd: number): boolean;
}
