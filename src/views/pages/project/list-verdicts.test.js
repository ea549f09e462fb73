import { listVerdicts } from './list-verdicts'

const listed = verdicts => listVerdicts(verdicts.map((verdict, index) => ({ label: 'ABCDEFG'[index], verdict })))
  .map(({ label, verdict }) => `${label} ${verdict}`)

test('a few versions are listed one by one', () => {
  expect(listed(['open', 'open', 'open', 'approved'])).toEqual(['A open', 'B open', 'C open', 'D approved'])
})

test('of many versions, only neighbours with the same verdict share an entry', () => {
  expect(listed(['open', 'open', 'open', 'approved', 'open', 'open'])).toEqual(['A–C open', 'D approved', 'E–F open'])
})
