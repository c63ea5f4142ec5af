import type { Stop } from '../touring';

export const stops: Stop[] = [{ name: 'backup', path: '/settings', steps: ['backup-export'] }];
