export default {
  title: 'Search',
  placeholder: 'Name, plate, phone, address',
  clear: 'Clear search',
  start: 'Find a past job',
  startHint:
    'Type part of a name, reference, address, item or plate, phone number, email, note or caption.',
  nothing: 'No jobs match',
  nothingHint: 'Try fewer words, other dates or All.',
  reports: 'Reports · version {{version}}',
  reportsOf: 'Reports of {{reference}}, latest version {{version}}',
  ownOnly: 'Only the jobs on this phone were searched. {{cause}}',
  dates: {
    label: 'Dates: {{range}}',
    any: 'Any date',
    since: 'From {{from}}',
    until: 'Until {{to}}',
    between: '{{from}} – {{to}}',
    from: 'From',
    to: 'To',
    backwards: 'Choose a day on or after From.',
  },
};
