export const UNREADABLE_FILE_MESSAGE = {
  title: 'That file couldn’t be opened',
  text: 'If it’s in cloud storage, download it to this phone first, then try again.',
};
