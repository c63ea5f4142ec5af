import { folderStore } from './folderStore';
import { icloudFolder } from './icloud';
import type { Cloud } from './types';

export const platformCloud = (): Cloud | null => ({ name: 'icloud', store: folderStore(icloudFolder()) });
