import uuid from 'react-native-uuid';

export const newId = (): string => uuid.v4();

/** Short, since it is stored with every task whose notes it wrote. */
export const newWriterName = (): string => newId().slice(-8);

export const rewardId = (itemId: string): string => `reward:${itemId}`;
