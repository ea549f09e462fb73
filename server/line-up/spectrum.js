import FFT from 'fft.js'

/**
 * Compares stretches of `size` samples by their whitened spectra (GCC-PHAT), which neither level nor EQ changes.
 * A spectrum holds the bins below half the rate, as real and imaginary parts in turn.
 */
export class Analyser {
  #fft
  #input
  #output
  #taper

  constructor (size) {
    this.size = size
    this.#fft = new FFT(size)
    this.#input = new Float32Array(size)
    this.#output = new Float32Array(2 * size)
  }

  makeBuffer () {
    return new Float32Array(this.size)
  }

  /** Fades samples in and out, in place. */
  taper (samples) {
    this.#taper ??= this.makeBuffer().map((_, index) => Math.sin(Math.PI * index / this.size) ** 2)
    for (let index = 0; index < this.size; index++) samples[index] *= this.#taper[index]
    return samples
  }

  /** Turns samples into their spectrum, in place. */
  transform (samples) {
    this.#fft.realTransform(this.#output, samples)
    samples.set(this.#output.subarray(0, this.size))
    return samples
  }

  /**
   * Turns a cross-spectrum into the correlation at each lag, in place; negative lags wrap round to the end.
   * Both ends of the band count less, which keeps each peak narrow and discounts the bass, which filters delay most.
   */
  correlate (cross) {
    // As a Hartley transform, which is its own inverse, and takes a real FFT in place of a complex one.
    const { size } = this
    for (let bin = 1; bin < size / 2; bin++) {
      const weight = bin * (size / 2 - bin) / size ** 2
      this.#input[bin] = weight * (cross[2 * bin] + cross[2 * bin + 1])
      this.#input[size - bin] = weight * (cross[2 * bin] - cross[2 * bin + 1])
    }
    this.#fft.realTransform(this.#output, this.#input)
    for (let lag = 0; lag <= size / 2; lag++) {
      cross[lag] = this.#output[2 * lag] + this.#output[2 * lag + 1]
      cross[(size - lag) % size] = this.#output[2 * lag] - this.#output[2 * lag + 1]
    }
    return cross
  }
}

export function energyOf (values, from = 0, to = values.length) {
  let energy = 0
  for (let index = from; index < to; index++) energy += values[index] * values[index]
  return energy
}

export function levelsOf (spectrum) {
  const levels = new Float32Array(spectrum.length / 2)
  for (let bin = 0; bin < levels.length; bin++) levels[bin] = Math.sqrt(energyOf(spectrum, 2 * bin, 2 * bin + 2))
  return levels
}

const energies = []

/**
 * Gives every band of a spectrum the same energy, in place, and the whole an energy of 1.
 * Bands under `floor` times the strongest stay weak, since they hold only rounding noise.
 */
export function whiten (spectrum, { floor, bandCount = spectrum.length / 2 }) {
  const width = spectrum.length / bandCount
  let strongest = 0
  for (let band = 0; band < bandCount; band++) {
    energies[band] = energyOf(spectrum, band * width, (band + 1) * width)
    if (energies[band] > strongest) strongest = energies[band]
  }
  if (strongest === 0) return spectrum

  let total = 0
  for (let band = 0; band < bandCount; band++) total += energies[band] / (energies[band] + floor * strongest)
  for (let band = 0; band < bandCount; band++) {
    scale(spectrum, 1 / Math.sqrt(total * (energies[band] + floor * strongest)), band * width, (band + 1) * width)
  }
  return spectrum
}

export function scale (values, gain, from = 0, to = values.length) {
  for (let index = from; index < to; index++) values[index] *= gain
  return values
}

/** Turns the second spectrum into the cross-spectrum of the two, whose correlation peaks at how much later the first comes. */
export function cross (first, second) {
  for (let index = 0; index < first.length; index += 2) {
    const real = first[index] * second[index] + first[index + 1] * second[index + 1]
    second[index + 1] = first[index + 1] * second[index] - first[index] * second[index + 1]
    second[index] = real
  }
  return second
}

export function addTo (sums, values) {
  for (let index = 0; index < sums.length; index++) sums[index] += values[index]
  return sums
}
