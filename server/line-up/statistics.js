export const sum = values => values.reduce((total, value) => total + value, 0)

export const mean = values => sum(values) / values.length

export const quantile = (values, part) => values.toSorted((one, other) => one - other)[Math.floor(values.length * part)]

export const indexOfLargest = values => values.indexOf(Math.max(...values))

/** Each value as the mean of those within `radius` of it. */
export const smooth = (values, radius) => values.map((_, index) => mean(values.slice(Math.max(0, index - radius), index + radius + 1)))
