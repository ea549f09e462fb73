/** The latest of the backend's ISO times, which sort as text. Null stands for "never". */
export const latestTime = times => times.reduce((latest, time) => isLater(time, latest) ? time : latest, null)

export const isLater = (time, other) => (time ?? '') > (other ?? '')
