export const colors = {
  page: '#FFFFFF',
  header: '#F9F9F9',
  field: '#FBFBFB',
  divider: '#F0F0F0',
  playing: '#FFF0EE',
  loop: 'rgba(255, 73, 47, 0.22)',
  backdrop: 'rgba(20, 20, 20, 0.5)',

  text: '#323232',
  secondary: '#666666',
  outline: '#8A8A8A',
  selected: '#141414',
  inverse: '#FFFFFF',

  // Too light to carry text: lettering, and fills under white lettering, use `accent`.
  graphic: '#FF492F',
  accent: '#CC2A12',

  approved: '#007A4F',
  changes: '#8A5A00',
  error: '#C62828'
}
