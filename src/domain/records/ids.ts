import uuid from 'react-native-uuid';

const NAMESPACE = '7f3c1d52-8a64-4b0e-9c27-5e1b6d90a4f3';

export const newId = (): string => uuid.v4();

/** The id of a task's or a step's next copy, the same on every device. */
export const successorId = (id: string): string => uuid.v5(id, NAMESPACE) as string;

export const rewardId = (itemId: string): string => `reward:${itemId}`;
