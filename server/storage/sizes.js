import prettyBytes from 'pretty-bytes'

export const formatBytes = bytes => prettyBytes(bytes)
