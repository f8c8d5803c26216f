import { useState } from 'react';
import ActivityIcon from '../../../components/ActivityIcon';
import FieldError from '../../../components/FieldError';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Section from '../../../components/Section';
import { useActivityLookup } from '../../../hooks/coreQueries';
import { t } from '../../../localization/i18n';
import ActivityPickerSheet from './ActivityPickerSheet';
import PlusBadge from './PlusBadge';

export default function EntryActivityField({ values, error, onChange }) {
  const getActivity = useActivityLookup();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const activity = values.activityId && getActivity(values.activityId);
  const rowProps = activity
    ? {
        leading: <ActivityIcon activity={activity} />,
        title: activity.name,
        caption: t(`groups.${activity.group}`),
      }
    : {
        leading: <PlusBadge />,
        title: t('entry.chooseActivity'),
        caption: t('entry.chooseActivityCaption'),
      };

  return (
    <Section label={t('entry.activity')}>
      <ListCard>
        <ListRow
          {...rowProps}
          aria-label={`${t('entry.activity')}: ${rowProps.title}`}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <FieldError error={error} />
      {isPickerOpen && (
        <ActivityPickerSheet
          startAt={values.startAt}
          selectedId={values.activityId}
          onSelect={({ id }) => onChange({ activityId: id })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
