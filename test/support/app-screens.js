import '@shopify/flash-list/jestSetup'

import { configure, fireEvent, render, screen } from '@testing-library/react-native'

import { Root } from '@views/root'

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)

configure({ asyncUtilTimeout: 30_000 })

// A live store changes whenever the backend answers, which no test can wrap in `act`.
beforeEach(() => { global.IS_REACT_ACT_ENVIRONMENT = false })

/** Shows the whole interface of an app from `startApp`. */
export const showApp = app => render(<Root store={app.store} />)

export const tap = async testID => fireEvent.press(await screen.findByTestId(testID))
