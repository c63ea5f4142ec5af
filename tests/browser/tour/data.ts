import type { Stop } from '../touring';

const deleteOne = ['task-later', 'delete', 'confirm'];

export const stops: Stop[] = [
  { name: 'backup', path: '/settings', steps: ['backup-export'] },
  { name: 'nothing deleted', path: '/deleted' },
  { name: 'recently deleted', steps: [...deleteOne, ...deleteOne, 'open-settings', 'open-deleted'] },
  { name: 'erase', steps: [...deleteOne, 'open-settings', 'open-deleted', 'deleted-erase'] },
];
