import { useQuery } from '@tanstack/react-query';
import { ScrollView } from 'react-native';
import QueryFallback from '../../components/QueryFallback';
import StackScreen from '../../components/StackScreen';
import { useServices } from '../../context/ServicesContext';
import { t } from '../../localization/i18n';
import EntryForm from './components/EntryForm';

/** Route params: { entryId } to edit an entry, or { dayAt } to add one on that day. */
export default function EntryEditScreen({ route }) {
  const { entryId, dayAt } = route.params;
  const services = useServices();
  const title = entryId ? t('entry.editTitle') : t('entry.addTitle');
  // The form starts from one read, which later writes must not replace.
  const query = useQuery({
    queryKey: ['initialEntry', route.key, entryId],
    queryFn: () =>
      entryId
        ? services.entries.get(entryId)
        : services.entries.getNewEntry(dayAt),
    gcTime: 0,
  });

  if (query.data) {
    return <EntryForm key={entryId} title={title} initialEntry={query.data} />;
  }
  return (
    <StackScreen title={title}>
      <ScrollView contentContainerClassName="p-4">
        <QueryFallback query={query} />
      </ScrollView>
    </StackScreen>
  );
}
