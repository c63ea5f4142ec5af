import { useEffect, useState } from 'react';

import { afterPaint } from '@/utils/afterPaint';

/** `value`, one frame late. It keeps what can wait out of the frame that answers a tap. */
export function useAfterPaint<T>(value: T, initial: T = value): T {
  const [late, setLate] = useState(initial);
  useEffect(() => afterPaint(() => setLate(value)), [value]);
  return late;
}
