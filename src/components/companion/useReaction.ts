import { useEffect, useState } from 'react';

import { dayPartOf } from '@/domain/time/surroundings';
import { haptic } from '@/services/platform/haptics';
import { nextRemark, type Remark } from '@/store/companion/speech';
import { readNow } from '@/store/time/clock';

import { type Reaction, REACTION_MS } from './Flourish';

export interface Happy extends Remark {
  reaction: Reaction;
}

/** The companion's answer to being petted, played with or dressed, for as long as it lasts. */
export function useReaction(): [happy: Happy | null, react: (reaction: Reaction) => Remark] {
  const [happy, setHappy] = useState<Happy | null>(null);
  useEffect(() => {
    if (!happy) return;
    const timer = setTimeout(() => setHappy(null), 2 * REACTION_MS);
    return () => clearTimeout(timer);
  }, [happy]);

  function react(reaction: Reaction): Remark {
    const wasDozing = reaction === 'petted' && !happy && dayPartOf(readNow()) === 'night';
    const remark = nextRemark(wasDozing ? 'woken' : reaction);
    setHappy({ ...remark, reaction });
    haptic(reaction === 'played' ? 'firm' : 'light');
    return remark;
  }
  return [happy, react];
}
