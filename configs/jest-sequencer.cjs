const { default: Sequencer } = require('@jest/test-sequencer')

const LONGEST = /conversation\/agreement|pages\/transitions/

/** On a new machine Jest starts the largest files first. Our longest ones are small, and would end up running alone. */
module.exports = class extends Sequencer {
  sort (tests) {
    return super.sort(tests).sort((a, b) => LONGEST.test(b.path) - LONGEST.test(a.path))
  }
}
