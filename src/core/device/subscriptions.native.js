/** One unsubscribe function for any number of React Native subscriptions. */
export const unsubscribeFrom = (...subscriptions) => () => subscriptions.forEach(subscription => subscription.remove())
