import {
  getFocusedRouteNameFromRoute,
  useNavigation,
} from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import EditorScreen from '../../../components/EditorScreen';
import FieldError from '../../../components/FieldError';
import Section from '../../../components/Section';
import TextField from '../../../components/TextField';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { useServices } from '../../../context/ServicesContext';
import { useFormValues } from '../../../hooks/useFormValues';
import { t } from '../../../localization/i18n';
import { useChangeToast } from '../useChangeToast';
import EntryActions from './EntryActions';
import EntryActivityField from './EntryActivityField';
import EntryTimeFields from './EntryTimeFields';

function isOpenedFromToday(navigation) {
  const previousRoute = navigation.getState().routes.at(-2);
  const tabName = getFocusedRouteNameFromRoute(previousRoute) ?? 'Today';
  return previousRoute.name === 'Tabs' && tabName === 'Today';
}

/** Edits initialEntry, or adds it if it has no id. */
export default function EntryForm({ title, initialEntry }) {
  const navigation = useNavigation();
  const services = useServices();
  const showChangeToast = useChangeToast();
  const { values, changedFields, hasChanges, setFields } =
    useFormValues(initialEntry);
  const [error, setError] = useState(null);
  const [isFinished, setIsFinished] = useState(false);
  const isNew = !initialEntry.id;
  const draft = { id: initialEntry.id, fields: isNew ? values : changedFields };

  function finishEditing(change) {
    // Today confirms in its card, where nothing covers the tiles.
    if (!isOpenedFromToday(navigation)) {
      showChangeToast(change);
    }
    setIsFinished(true);
  }

  const save = useMutation({
    mutationFn: services.entries.save,
    onSuccess: finishEditing,
    onError: setError,
  });

  function changeFields(fields) {
    setError(null);
    setFields(fields);
  }

  const errorField = error?.params?.field;
  const getFieldError = (...fields) =>
    fields.includes(errorField) ? error : null;

  return (
    <EditorScreen
      title={title}
      hasUnsavedChanges={hasChanges}
      isSaving={save.isPending}
      isFinished={isFinished}
      error={errorField ? null : error}
      onSave={() =>
        isNew || hasChanges ? save.mutate(draft) : setIsFinished(true)
      }
    >
      <EntryActivityField
        values={values}
        error={getFieldError('activityId')}
        onChange={changeFields}
      />
      <EntryTimeFields
        values={values}
        initialEntry={initialEntry}
        error={getFieldError('startAt', 'endAt')}
        isSaving={save.isPending || isFinished}
        onChange={changeFields}
        onAdjustNeighbors={() =>
          save.mutate({ ...draft, shouldAdjustNeighbors: true })
        }
      />
      <Section label={t('entry.note')}>
        <TextField
          label={t('entry.note')}
          placeholder={t('entry.notePlaceholder')}
          isLabelHidden
          multiline
          lengthLimit={MAX_NOTE_LENGTH}
          value={values.note}
          onChangeText={note => changeFields({ note })}
        />
        <FieldError error={getFieldError('note')} />
      </Section>
      {!isNew && (
        <EntryActions
          values={values}
          draft={draft}
          onError={setError}
          onChanged={finishEditing}
        />
      )}
    </EditorScreen>
  );
}
