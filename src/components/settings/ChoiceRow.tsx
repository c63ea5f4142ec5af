import { useState, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Press } from '@/components/ui/Press';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { RADIUS, SIZE, SPACE } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { setSetting, useSetting } from '@/store/records/recordStore';
import type { Settings } from '@/types/records';

interface Props<Name extends keyof Settings> extends Pick<ComponentProps<typeof Row>, 'icon' | 'tint' | 'title'> {
  setting: Name;
  choices: readonly Settings[Name][];
  nameOf(choice: Settings[Name]): string;
}

/** A setting that shows its value, and opens a sheet of the others. */
export function ChoiceRow<Name extends keyof Settings>({
  setting,
  choices,
  nameOf,
  ...row
}: Props<Name>): ReactElement {
  const styles = useStyles();
  const value = useSetting(setting);
  const [open, setOpen] = useState(false);

  function choose(choice: Settings[Name]): void {
    setOpen(false);
    setSetting(setting, choice);
  }

  return (
    <>
      <Row {...row} testID={`setting-${setting}`} subtitle={nameOf(value)} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={row.title} onClose={() => setOpen(false)}>
          <View role="radiogroup" aria-label={row.title}>
            {choices.map((choice) => (
              <Press
                key={String(choice)}
                testID={`${setting}-${choice}`}
                role="radio"
                aria-checked={choice === value}
                onPress={() => choose(choice)}
                style={[styles.choice, choice === value && styles.chosen]}
              >
                <Text variant="strong" tone={choice === value ? 'accent' : 'text'} style={styles.name}>
                  {nameOf(choice)}
                </Text>
                {choice === value && <Icon name="checkmark" tone="accent" />}
              </Press>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    padding: SPACE.m,
    borderRadius: RADIUS.m,
  },
  chosen: { backgroundColor: colours.accentSoft },
  name: { flex: 1 },
}));
