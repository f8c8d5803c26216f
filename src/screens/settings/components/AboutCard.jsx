import { useState } from 'react';
import { View } from 'react-native';
import { version } from '../../../../package.json';
import ListRow from '../../../components/ListRow';
import Logo from '../../../components/Logo';
import { t } from '../../../localization/i18n';
import AboutSheet from './AboutSheet';

export default function AboutCard() {
  const [isOpen, setIsOpen] = useState(false);
  const nameAndVersion = t('about.nameAndVersion', { version });

  return (
    <View className="rounded-card bg-primary-surface px-4 py-1.5">
      <ListRow
        accessibilityHint={t('about.title')}
        leading={<Logo size={42} />}
        title={nameAndVersion}
        caption={t('about.summary')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <AboutSheet
          subtitle={nameAndVersion}
          onClose={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
