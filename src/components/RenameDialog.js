// Edits a study's name.
import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { z } from 'zod/v3';
import { MAX_NAME_LENGTH } from '../constants/limits';
import { colors, radii, spacing, textStyles } from '../constants/theme';
import { getErrorMessage } from '../content/errorMessages';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { useStore } from '../hooks/useStore';
import { countCharacters, studyNameSchema } from '../studies/studyName';
import { AppText } from './AppText';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Dialog } from './Dialog';
import { ErrorNotice } from './ErrorNotice';

const resolver = standardSchemaResolver(z.object({ name: studyNameSchema }));

/** @param study needs `id` and `name` */
export function RenameDialog({ study, onClose }) {
  const store = useStore();
  const { control, handleSubmit } = useForm({
    resolver,
    mode: 'onChange',
    defaultValues: { name: study.name },
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const save = useAsyncAction(async ({ name }) => {
    await store.renameStudy(study.id, name);
    onClose();
  });
  const submitName = handleSubmit(save.runAction);
  useAnnouncement(fieldState.error?.message);

  return (
    <Dialog title="Rename study" onClose={onClose}>
      <TextInput
        aria-label="Study name"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        submitBehavior="submit"
        placeholder="Name this study"
        placeholderTextColor={colors.secondaryText}
        value={field.value}
        onChangeText={field.onChange}
        onSubmitEditing={submitName}
        style={[styles.input, fieldState.invalid && styles.invalidInput]}
      />
      <View style={styles.hintRow}>
        <AppText variant="note" color={colors.destructive} style={styles.hint}>
          {fieldState.error?.message}
        </AppText>
        <AppText variant="note" isSecondary>
          {countCharacters(field.value.trim())}/{MAX_NAME_LENGTH}
        </AppText>
      </View>
      {save.error && <ErrorNotice {...getErrorMessage(save.error)} />}
      <ButtonRow>
        <Button label="Cancel" variant="secondary" onPress={onClose} />
        <Button label="Save" disabled={fieldState.invalid} onPress={submitName} />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: 46,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: textStyles.body.fontFamily,
    fontSize: 16,
  },
  invalidInput: { borderColor: colors.destructive },
  hintRow: { flexDirection: 'row', gap: spacing.md, marginTop: -spacing.xs },
  hint: { flex: 1 },
});
