import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import EditorScreen from '../../components/EditorScreen';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Toggle from '../../components/Toggle';
import { showToast } from '../../components/toasts';
import { ACTIVITY_ICONS } from '../../constants/activityIcons';
import { GROUP_COLORS } from '../../constants/theme';
import { useServices } from '../../context/ServicesContext';
import { normalizeLine } from '../../domain/text';
import { useActivityLookup } from '../../hooks/coreQueries';
import { useFormValues } from '../../hooks/useFormValues';
import { t } from '../../localization/i18n';
import ActivityNameField from './components/ActivityNameField';
import ActivityRemoval from './components/ActivityRemoval';
import ColorPicker from './components/ColorPicker';
import GroupPicker from './components/GroupPicker';
import IconPicker from './components/IconPicker';

const NEW_ACTIVITY = {
  name: '',
  group: 'life',
  icon: ACTIVITY_ICONS[0],
  color: GROUP_COLORS.life,
};

/** Route params: { activityId }, which is absent for a new activity. */
export default function ActivityEditScreen({ route }) {
  const { activityId } = route.params;
  const services = useServices();
  const getActivity = useActivityLookup();
  const { values, changedFields, hasChanges, setFields } = useFormValues(
    activityId ? getActivity(activityId) : NEW_ACTIVITY,
  );
  const [isFinished, setIsFinished] = useState(false);

  function finishEditing(messageKey, name) {
    showToast(t(messageKey, { name: normalizeLine(name) }));
    setIsFinished(true);
  }

  // Each action is { write, messageKey, name }.
  const action = useMutation({
    mutationFn: ({ write }) => write(),
    onSuccess: (_, { messageKey, name = values.name }) =>
      finishEditing(messageKey, name),
  });
  const updateActivity = fields =>
    services.activities.update({
      id: activityId,
      fields: { ...changedFields, ...fields },
    });

  function handleSave() {
    if (!activityId) {
      action.mutate({
        write: () => services.activities.create(values),
        messageKey: 'activities.added',
      });
    } else if (hasChanges) {
      action.mutate({ write: updateActivity, messageKey: 'activities.saved' });
    } else {
      setIsFinished(true);
    }
  }

  function restoreDuplicate({ id, name }) {
    const write = () =>
      services.activities.update({
        id,
        fields: { hidden: false, archived: false },
      });
    action.mutate({ write, messageKey: 'activities.restored', name });
  }

  function changeFields(fields) {
    action.reset();
    setFields(fields);
  }

  function changeGroup(group) {
    const hasGroupColor = values.color === GROUP_COLORS[values.group];
    changeFields({
      group,
      color: hasGroupColor ? GROUP_COLORS[group] : values.color,
    });
  }

  const nameError =
    action.error?.params?.field === 'name' ? action.error : null;
  return (
    <EditorScreen
      title={activityId ? t('activities.editTitle') : t('activities.add')}
      hasUnsavedChanges={hasChanges}
      isSaving={action.isPending}
      isFinished={isFinished}
      error={nameError ? null : action.error}
      onSave={handleSave}
    >
      <ActivityNameField
        values={values}
        error={nameError}
        onChange={name => changeFields({ name })}
        onRestoreDuplicate={restoreDuplicate}
      />
      <GroupPicker value={values.group} onChange={changeGroup} />
      <IconPicker
        value={values.icon}
        color={values.color}
        onChange={icon => changeFields({ icon })}
      />
      <ColorPicker
        value={values.color}
        onChange={color => changeFields({ color })}
      />
      {activityId && (
        <>
          <ListCard>
            <ListRow
              title={t('activities.hide')}
              caption={t('activities.hideCaption')}
              trailing={
                <Toggle
                  label={t('activities.hide')}
                  isOn={values.hidden}
                  onChange={hidden => changeFields({ hidden })}
                />
              }
            />
          </ListCard>
          <ActivityRemoval
            activity={values}
            onSetArchived={archived =>
              action.mutate({
                write: () => updateActivity({ archived }),
                messageKey: archived
                  ? 'activities.archivedToast'
                  : 'activities.restored',
              })
            }
            onDeleted={() => finishEditing('activities.deleted', values.name)}
          />
        </>
      )}
    </EditorScreen>
  );
}
