import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

interface Props {
  title: string;
  body: string;
  action?: { label: string; run(): void };
  children?: ReactNode;
}

/** A whole page for when there is nothing else to show. */
export function ErrorScreen({ title, body, action, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View role="main" style={styles.page}>
      <EmptyState art="cloud" title={title} body={body}>
        {action && <Button testID="back" label={action.label} onPress={() => action.run()} style={styles.button} />}
        {children}
      </EmptyState>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colours.ground },
  button: { marginTop: SPACE.l },
}));
