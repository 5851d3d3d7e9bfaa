export const isPostgresUrl = (text: string): boolean =>
  // One that names a socket has no host, which URL does not allow after a user.
  /^postgres(ql)?:\/\//.test(text) && URL.canParse(text.replace('@/', '@socket/'));
