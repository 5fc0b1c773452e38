import { signInWithCustomToken } from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { Backend } from '@/services/backend';
import { showErrorToast } from '@/stores/toast';
import { TEST_LOGINS } from '@lichthof/dev/testLogins';

/** A handle at the screen's edge that signs in as a test login with one tap. */
export function AccountPicker({ backend }: { backend: Backend }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  async function signIn(email: string): Promise<void> {
    setIsOpen(false);
    const { data: customToken } = await httpsCallable<object, string>(
      backend.functions,
      'getTestLoginToken',
    )({ email });
    await signInWithCustomToken(backend.auth, customToken);
  }

  return (
    <View testID="account-picker" style={styles.picker}>
      <Pressable role="button" hitSlop={8} onPress={() => setIsOpen(!isOpen)}>
        <Text style={styles.handle}>Dev</Text>
      </Pressable>
      {isOpen &&
        Object.values(TEST_LOGINS).map(({ email, displayName, program }) => (
          <Pressable key={email} role="button" onPress={() => void signIn(email).catch(showErrorToast)}>
            <Text numberOfLines={1} style={styles.login}>{`${displayName} · ${program}`}</Text>
          </Pressable>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    position: 'absolute',
    top: '20%',
    maxWidth: 300,
    right: 0,
    borderTopLeftRadius: 10,
    borderBottomLeftRadius: 10,
    backgroundColor: '#1C2B24E6',
  },
  handle: { padding: 6, color: '#FFD25E', fontSize: 11, fontWeight: '700', textAlign: 'right' },
  login: { paddingHorizontal: 16, paddingVertical: 10, color: '#FFFFFF' },
});
