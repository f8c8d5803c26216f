import { faFont } from '@fortawesome/free-solid-svg-icons/faFont';
import { faIcons } from '@fortawesome/free-solid-svg-icons/faIcons';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faMobileScreen } from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import RowIcon from '../../../components/RowIcon';
import Sheet from '../../../components/Sheet';
import { t } from '../../../localization/i18n';

const ROWS = [
  { icon: faLock, titleKey: 'privacy', captionKey: 'summary' },
  {
    icon: faMobileScreen,
    titleKey: 'migration',
    captionKey: 'migrationCaption',
  },
  { icon: faFont, titleKey: 'font', captionKey: 'fontCaption' },
  { icon: faIcons, titleKey: 'icons', captionKey: 'iconsCaption' },
];

export default function AboutSheet({ subtitle, onClose }) {
  return (
    <Sheet title={t('about.title')} subtitle={subtitle} onClose={onClose}>
      <ListCard>
        {ROWS.map(({ icon, titleKey, captionKey }) => (
          <ListRow
            key={titleKey}
            leading={<RowIcon icon={icon} />}
            title={t(`about.${titleKey}`)}
            caption={t(`about.${captionKey}`)}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}
