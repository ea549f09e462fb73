/** On the phone each source holds its own copy of the buffer, which outlives the connection. */
export function releaseSource (source) {
  source.disconnect()
  source.buffer = null
}

export function cancelSource (source) {
  source.stop()
  releaseSource(source)
}
