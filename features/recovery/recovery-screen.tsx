import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '@/components/logo';
import { MessageCard } from '@/components/message-card';
import { ScrollScreen } from '@/components/scroll-screen';

type Props = PropsWithChildren<{ title: string; message: string }>;

/** Shown in place of the app when it cannot continue. `children` are the ways out. */
export function RecoveryScreen({ title, message, children }: Props): ReactElement {
  return (
    <ScrollScreen footer={children}>
      <View style={styles.message}>
        <MessageCard illustration={<Logo size={64} />} title={title} message={message} />
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ message: { marginTop: '30%' } });
