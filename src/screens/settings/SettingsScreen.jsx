import TabScreen from '../../components/TabScreen';
import { t } from '../../localization/i18n';
import AboutCard from './components/AboutCard';
import DataSection from './components/DataSection';
import GeneralSection from './components/GeneralSection';
import ReminderSection from './components/ReminderSection';

export default function SettingsScreen() {
  return (
    <TabScreen title={t('tabs.Settings')}>
      <ReminderSection />
      <GeneralSection />
      <DataSection />
      <AboutCard />
    </TabScreen>
  );
}
