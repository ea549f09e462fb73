import { createAction } from '@reduxjs/toolkit'

const NAMES = [
  'openSong',
  'playFrom',
  'playExcerpts',
  'play',
  'pause',
  'togglePlay',
  'previousSong',
  'nextSong',
  'selectVersion',
  'flip',
  'retryVersion',
  'seek',
  'goToStamp',
  'replayStamp',
  'goBack',
  'toggleLoop',
  'stampsListed',
  'stampsShown',
  'versionButtonsShown'
]

/** What the listener asks for, and what is within reach of a tap. No reducer handles these, so the sound changes before any view hears of it. */
export const intents = Object.fromEntries(NAMES.map(name => [name, createAction(`playback/${name}`)]))
