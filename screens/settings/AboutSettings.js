import { useNavigation } from '@react-navigation/native';

import Dialog from '../../components/Dialog';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import { DISCLAIMER_TEXT, DISCLAIMER_TITLE, PRIVACY_TEXT } from '../../constants/legalText';
import { useServices } from '../../context/AppContext';
import { formatDateWithYear } from '../../utils/format';
import { getLocalDate } from '../../utils/timeZone';
import DialogRow from './DialogRow';

export default function AboutSettings({ profile }) {
  const navigation = useNavigation();
  const { appVersion } = useServices();
  const acceptedDate = formatDateWithYear(
    getLocalDate(profile.disclaimerAcceptedAt, profile.timeZone),
  );
  const renderTextRow = ({ icon, label, value, title, body }) => (
    <DialogRow
      icon={icon}
      label={label}
      value={value}
      renderDialog={(closeDialog) => (
        <Dialog
          icon={icon}
          title={title}
          body={body}
          confirmLabel="Close"
          onConfirm={closeDialog}
          onClose={closeDialog}
        />
      )}
    />
  );

  return (
    <RowGroup>
      <ListRow
        icon="help-circle-outline"
        label="Help and rules"
        onPress={() => navigation.navigate('Help')}
      />
      {renderTextRow({
        icon: 'document-text-outline',
        label: 'Disclaimer',
        value: `Accepted ${acceptedDate}`,
        title: DISCLAIMER_TITLE,
        body: DISCLAIMER_TEXT,
      })}
      {renderTextRow({
        icon: 'lock-closed-outline',
        label: 'Privacy',
        title: 'Nothing leaves your phone',
        body: PRIVACY_TEXT,
      })}
      <ListRow icon="information-circle-outline" label="Version" value={appVersion} />
    </RowGroup>
  );
}
