export default {
  title: 'Free up space',
  low: 'This phone is running low on storage.',
  nothing: 'No completed job that has been uploaded keeps large files on this phone.',
  would_one: 'This frees at least {{size}} from 1 completed job, and needs a connection.',
  would_other:
    'This frees at least {{size}} from {{count}} completed jobs, and needs a connection.',
  whatStays:
    'Only photos and reports that the server confirms it holds are removed. The jobs and their thumbnails stay, and the rest comes back when you open a job online.',
  yes: 'Remove from phone',
  did_one: 'Freed at least {{size}} from 1 job.',
  did_other: 'Freed at least {{size}} from {{count}} jobs.',
  didNothing: 'Nothing was removed.',
  kept_one: '1 file stays, because the server does not have it yet.',
  kept_other: '{{count}} files stay, because the server does not have them yet.',
};
