/* global FileReader */

const toDataUrl = blob => new Promise((resolve, reject) => {
  const reader = new FileReader()
  reader.onload = () => resolve(reader.result)
  reader.onerror = () => reject(reader.error)
  reader.readAsDataURL(blob)
})

/**
 * React Native hands bytes to JavaScript only as base64, and `response.arrayBuffer()` decodes that in a loop that holds
 * up taps. So the text is kept as it came, and the audio engine decodes it on a thread of its own.
 */
export async function readAudio (response) {
  const blob = await response.blob()
  try {
    return { dataUrl: await toDataUrl(blob), byteLength: blob.size }
  } finally {
    // The native copy would stay until the collector came by.
    blob.close()
  }
}
