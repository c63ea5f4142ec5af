import type { ReactElement } from 'react';
import { create } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Chip, Chips } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { newId } from '@/domain/records/ids';
import { folderStore } from '@/services/sync/folderStore';
import { STAND_IN_MODES, standInFolder, type StandInMode } from '@/services/sync/standIn';
import { recordStore } from '@/store/records/recordStore';
import { createSync } from '@/store/sync/createSync';
import { deviceSync, useShownSync } from '@/store/sync/sync';

const folder = standInFolder();
// Its files last only until the app closes, so each start is a cloud of its own.
const standInSync = createSync(recordStore, {
  local: null,
  cloud: { name: `stand-in/${newId()}`, store: folderStore(folder) },
});

const useMode = create<{ mode: StandInMode | 'real' }>(() => ({ mode: 'real' }));

function choose(mode: StandInMode | 'real'): void {
  useMode.setState({ mode });
  folder.mode = mode === 'real' ? 'off' : mode;
  useShownSync.setState({ sync: mode === 'real' ? deviceSync : standInSync });
  void standInSync.run();
}

function changeAccount(): void {
  folder.files = new Map();
  void standInSync.run();
}

export function SyncSwitches(): ReactElement {
  const { mode } = useMode();
  return (
    <>
      <Text variant="strong">Cloud</Text>
      <Chips label="Cloud">
        {(['real', ...STAND_IN_MODES] as const).map((choice) => (
          <Chip
            key={choice}
            testID={`debug-sync-${choice}`}
            label={choice}
            selected={choice === mode}
            onPress={() => choose(choice)}
          />
        ))}
      </Chips>
      {mode !== 'real' && (
        <Button testID="debug-sync-account" kind="soft" label="Change the cloud account" onPress={changeAccount} />
      )}
    </>
  );
}
