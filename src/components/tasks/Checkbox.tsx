import { type ReactElement, type RefObject, useRef } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { RADIUS, SIZE } from '@/constants/theme';
import type { ItemRef } from '@/domain/rewards/rewards';
import { isDone } from '@/domain/tasks/finishing';
import { themedStyles } from '@/hooks/useTheme';
import { useListSnapshot } from '@/store/lists/listSnapshot';
import { finishItem, reopenItem } from '@/store/tasks/finishing';

interface Props extends ItemRef {
  testID: string;
  label: string;
  done: boolean;
  /** For a row that finishes by other means too, and wants its reward to rise from here. */
  originRef?: RefObject<View | null>;
}

/** The tick box of a task, or the smaller one of a step. */
export function Checkbox({ testID, label, done, itemId, ownerId, originRef }: Props): ReactElement {
  const styles = useStyles();
  const ownRef = useRef<View>(null);
  const origin = originRef ?? ownRef;
  const small = itemId !== ownerId;

  function toggle(): void {
    // While the lists hold still after a tick, another tap on it must not take it back.
    if (isDone(useListSnapshot.getState().groups, { itemId, ownerId }) !== done) return;
    if (done) reopenItem({ itemId, ownerId });
    else finishItem({ itemId, ownerId }, origin);
  }

  return (
    <Press
      ref={origin}
      testID={testID}
      role="checkbox"
      aria-checked={done}
      aria-label={label}
      onPress={toggle}
      pressedStyle={styles.pressed}
      style={styles.target}
    >
      <View style={[styles.box, small && styles.small, done && styles.done]}>
        {done && <Icon name="checkmark-sharp" size={small ? 15 : 19} tone="onFill" />}
      </View>
    </Press>
  );
}

const useStyles = themedStyles((colours) => ({
  target: {
    width: SIZE.target,
    height: SIZE.target,
    borderRadius: RADIUS.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: { backgroundColor: colours.leafSoft },
  box: {
    width: 28,
    height: 28,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colours.outline,
    alignItems: 'center',
    justifyContent: 'center',
  },
  small: { width: 21, height: 21, borderRadius: 7, borderWidth: 1.5 },
  done: { backgroundColor: colours.leaf, borderColor: colours.leaf },
}));
