import { CarPlay, ListTemplate, NowPlayingTemplate } from 'react-native-carplay'

/** By list id. The library never removes a template's listeners, so each is made once and then updated. */
const templates = new Map()
const shownItems = new Map()

// The library draws an arrow whenever the key is present, whatever its value.
const toRow = ({ title, subtitle, isPlayable }) => ({
  text: title,
  detailText: subtitle,
  ...(!isPlayable && { showsDisclosureIndicator: true })
})

function show ({ id, items }) {
  shownItems.set(id, items)
  templates.get(id).updateSections([{ items: items.map(toRow) }])
}

function onEvent (top, listener) {
  // Made before the car can open it by itself: the library crashes on a template that it has not made.
  const nowPlaying = new NowPlayingTemplate({ upNextButtonTitle: '' })

  function select (listId, item) {
    if (item.isPlayable) {
      listener({ type: 'play', id: item.id })
      CarPlay.pushTemplate(nowPlaying)
    } else if (item.id === listId) {
      listener({ type: 'browse', id: listId })
    } else {
      CarPlay.pushTemplate(openList(item))
    }
  }

  function openList ({ id, title }) {
    if (!templates.has(id)) {
      const onItemSelect = ({ index }) => {
        // The list may have shrunk while the tap was on its way.
        const item = shownItems.get(id)[index]
        if (item) select(id, item)
      }
      // Hiding the library's back button leaves the system's own.
      templates.set(id, new ListTemplate({ id, title, sections: [], backButtonHidden: true, onItemSelect }))
    }
    listener({ type: 'browse', id })
    return templates.get(id)
  }

  const connect = () => CarPlay.setRootTemplate(openList(top), false)
  CarPlay.registerOnConnect(connect)
  return () => CarPlay.unregisterOnConnect(connect)
}

/** @type {import('./device').CarDisplay} CarPlay. */
export const carDisplay = { show, onEvent }
