import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { ScreenHeader } from '@/components/screen-header';
import { ScrollScreen } from '@/components/scroll-screen';
import { AccountCards } from '@/features/settings/account-cards';
import { DeleteAccountButton } from '@/features/settings/delete-account-button';
import { ExportRow } from '@/features/settings/export-row';
import { PreferenceList } from '@/features/settings/preference-list';
import { SignOutRow } from '@/features/settings/sign-out-row';

export function SettingsScreen(): ReactElement {
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<ScreenHeader title="Settings" />}>
      <AccountCards />
      <PreferenceList />
      <ListGroup>
        <ExportRow />
        <ListRow
          icon="shield-checkmark"
          accent="blue"
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutRow />
      </ListGroup>
      <DeleteAccountButton />
    </ScrollScreen>
  );
}
