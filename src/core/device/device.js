/**
 * What the store needs from a platform. Each `onX(listener)` returns the function that unsubscribes.
 *
 * @typedef {object} Device
 * @property {string} backendUrl With no slash at its end.
 * @property {typeof fetch} fetch
 * @property {function(Response): Promise<{byteLength: number}>} readAudio Encoded audio, in the form that this device's
 *   output decodes.
 * @property {typeof WebSocket} WebSocket
 * @property {function(): string} randomId Unguessable, and safe in an address.
 * @property {object} storage AsyncStorage's `getItem`, `getMany`, `setMany`, `removeMany` and `getAllKeys`.
 * @property {Keychain} keychain
 * @property {Browser} browser
 * @property {{onChange: function(function(boolean)): function}} network Whether the device has a network.
 * @property {{onChange: function(function(boolean)): function}} appState Whether the app is in front, on the device's own screen.
 * @property {{share: function({title: string, url: string}): Promise, copy: function(string): Promise}} sharing
 * @property {{requestPermission: function(): Promise<boolean>}} notifications
 * @property {function(): import('../shared-clock/shared-clock.js').Output & {close: function}} openAudioOutput
 * @property {?LockScreen} lockScreen
 * @property {?CarDisplay} carDisplay
 *
 * @typedef {{userId: string, refreshToken: string}} SignIn
 *
 * @typedef {object} Keychain Makes changes in the order asked.
 * @property {function(): Promise<'empty'|'open'|'locked'>} status
 * @property {function(): Promise<?SignIn>} read The only call that prompts, and only when 'locked'.
 * @property {function(SignIn): Promise} save If it fails, the sign-in saved before is still there.
 * @property {function(): Promise} clear
 *
 * @typedef {object} Browser Where a provider login happens.
 * @property {'app'|'preview'} returnTo
 * @property {function(string): Promise|undefined} open May last until the page is closed.
 * @property {function(function(string)): function} onReturn Reports the address that the provider came back with.
 *
 * @typedef {object} LockScreen The system's media controls.
 * @property {function(?{title: string, subtitle: string, isPlaying: boolean, canSkip: boolean})} show
 * @property {function(function('play'|'pause'|'toggle'|'previous'|'next')): function} onCommand An interruption is a 'pause'.
 *
 * @typedef {object} CarDisplay
 * @property {function({id: string, title: string}, function({type: 'browse'|'play', id: string})): function} onEvent
 *   Takes the top list first.
 * @property {function({id: string, items: import('../car-display/browse-tree.js').CarItem[]})} show Fills a list that was browsed.
 */

export {}
