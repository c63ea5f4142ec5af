import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Hyperlink } from 'react-native-hyperlink';

import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { TEXT_LIMITS } from '@/constants/limits';
import { changeTask } from '@/domain/tasks/tasks';
import { exceeds } from '@/domain/text/text';
import { useAutosave } from '@/hooks/useAutosave';
import { useT } from '@/hooks/useT';
import { themedStyles } from '@/hooks/useTheme';
import { dispatch } from '@/store/records/recordStore';
import { hintFor } from '@/store/ui/textHints';

const limit = TEXT_LIMITS.notes;

/** The library's own opener first asks Android whether it can, which says no to `http:`. */
const followLink = (url: string): void => void Linking.openURL(url).catch(() => {});

/** Notes that hold a web address open for reading, where it can be tapped. Others open ready to edit. */
export function NotesCard({ id, notes }: { id: string; notes: string }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const { typed, edit, leave } = useAutosave(`notes:${id}`);
  const [linked] = useState(() => typed === undefined && /https?:\/\//.test(notes));
  const [editing, setEditing] = useState(!linked);

  function change(text: string): void {
    const fits = !exceeds(text, limit);
    // Once saved, the field follows the store again, so that notes merged from another device are not typed over.
    function save(): void {
      dispatch((context) => changeTask(context, id, { notes: text }));
      leave();
    }
    edit(text, { fits, save: fits ? save : undefined });
  }

  return (
    <Card title={t('detail.notes')}>
      {editing ? (
        <Field
          testID="detail-notes"
          multiline
          autoFocus={linked}
          label={t('detail.notes')}
          placeholder={t('detail.notesPlaceholder')}
          value={typed ?? notes}
          hint={typed && exceeds(typed, limit) ? hintFor({ problem: 'tooLong', limit }) : null}
          onChangeText={change}
          onBlur={leave}
          style={styles.notes}
        />
      ) : (
        <>
          <Hyperlink onPress={followLink} linkStyle={styles.link}>
            <Text selectable>{notes}</Text>
          </Hyperlink>
          <Chip icon="pencil" label={t('detail.editNotes')} onPress={() => setEditing(true)} style={styles.edit} />
        </>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  notes: { minHeight: 96, maxHeight: 320, textAlignVertical: 'top' },
  link: { color: colours.accent, textDecorationLine: 'underline' },
  edit: { alignSelf: 'flex-start' },
}));
