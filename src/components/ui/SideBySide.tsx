import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';

/** Two buttons that share a line, or stack when their words need the room. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.line}>
      {Children.map(children, (child) => (
        <View style={styles.half}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.s },
  half: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
