// Set-up imports this before any package is installed, so it imports nothing.

export const FFMPEG_LIBRARIES = ['libsoxr', 'libvorbis', 'libmp3lame']

/** Those that a build lacks, from what `ffmpeg -version` prints. */
export const missingLibraries = versionText => FFMPEG_LIBRARIES.filter(library => !versionText.includes(`--enable-${library}`))
