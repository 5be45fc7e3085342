import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { FooterNote } from '@/components/footer-note';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextLink } from '@/components/text-link';

const TERMS = [
  'Premium is optional. Logging, history and your journal stay free.',
  'Your app store charges you when you confirm, and again at the start of each month or year, at the price shown.',
  'To stop renewing, cancel in your app store at least 24 hours before the period ends. Premium lasts until then.',
  'When Premium ends, your account returns to the free limits and keeps everything you have written.',
];

export function PaywallLinks({ onRestore }: { onRestore: () => void }): ReactElement {
  const navigation = useNavigation();
  const [areTermsOpen, setAreTermsOpen] = useState(false);
  return (
    <>
      <FooterNote>Renews automatically until you cancel.</FooterNote>
      <Row justify="center" gap="gutter" wrap>
        <TextLink label="Restore purchase" onPress={onRestore} />
        <TextLink label="Terms" onPress={() => setAreTermsOpen(true)} />
        <TextLink label="Privacy" onPress={() => navigation.navigate('Privacy')} />
      </Row>
      {areTermsOpen && (
        <Sheet title="Subscription terms" onClose={() => setAreTermsOpen(false)}>
          {TERMS.map((term) => (
            <Text key={term}>{term}</Text>
          ))}
        </Sheet>
      )}
    </>
  );
}
