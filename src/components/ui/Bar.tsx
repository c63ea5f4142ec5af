import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACE, type Tint } from '@/constants/theme';
import { useT } from '@/hooks/useT';
import { useColours } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Press, type PressProps } from './Press';
import { Text } from './Text';

interface Props extends PressProps {
  /** Names the region for screen readers. */
  label: string;
  icon: IconName;
  tint: Tint;
  text: string;
  /** At the far end, in the tint. */
  end?: string;
  onDismiss?(): void;
}

/** One line across the foot of a screen, about something that is going on elsewhere. */
export function Bar({ label, icon, tint, text, end, onDismiss, ...props }: Props): ReactElement {
  const t = useT();
  return (
    <View role="region" aria-label={label} style={{ backgroundColor: useColours()[`${tint}Soft`] }}>
      <View style={styles.column}>
        <Press {...props} style={[styles.line, onDismiss && styles.beforeButton]}>
          <Icon name={icon} size={18} tone={tint} />
          <Text variant="label" numberOfLines={onDismiss ? 2 : 1} style={styles.words}>
            {text}
          </Text>
          {end && (
            <Text variant="label" tone={tint} style={styles.digits}>
              {end}
            </Text>
          )}
          {!onDismiss && <Icon name="chevron-forward" size={16} tone={tint} />}
        </Press>
        {onDismiss && (
          <IconButton
            testID={`${props.testID}-dismiss`}
            icon="close"
            size={18}
            label={t('common.close')}
            onPress={onDismiss}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: SIZE.content },
  line: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
    minHeight: SIZE.target,
    paddingHorizontal: SPACE.l,
  },
  beforeButton: { paddingRight: 0 },
  words: { flex: 1 },
  digits: { fontVariant: ['tabular-nums'] },
});
