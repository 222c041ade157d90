import axios from 'axios';
import { useEffect, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import type { SignInResult } from '@/api/generated/types.gen';

import { signInThroughInbox } from './sign-in-through-inbox';

interface TestAccount {
  email: string;
  label: string;
}

const RETRY_INTERVAL_MS = 2000;

const styles = StyleSheet.create({
  bar: { backgroundColor: '#222222' },
  content: { alignItems: 'center', gap: 6, paddingHorizontal: 8 },
  button: { justifyContent: 'center', minHeight: 44, paddingHorizontal: 8 },
  status: { color: '#BBBBBB', fontSize: 13 },
  label: { color: '#D8EE6B', fontSize: 13, fontWeight: '600' },
});

/** Offers the seed's accounts for one-tap sign-in, in a bar above the app. */
export function AccountBar({
  apiUrl,
  onSignIn,
}: {
  apiUrl: string;
  onSignIn: (session: SignInResult) => Promise<void>;
}) {
  const [accounts, setAccounts] = useState<TestAccount[]>([]);
  const [status, setStatus] = useState('Waiting for the server…');
  const hasAccounts = accounts.length > 0;

  useEffect(() => {
    if (hasAccounts) return;
    function loadAccounts() {
      axios.get<TestAccount[]>(`${apiUrl}/dev/accounts`).then(
        ({ data }) => {
          setAccounts(data);
          setStatus('Sign in as');
        },
        () => setStatus(`No dev server at ${apiUrl}`),
      );
    }
    loadAccounts();
    const timer = setInterval(loadAccounts, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [apiUrl, hasAccounts]);

  function signInAs({ email }: TestAccount) {
    setStatus('Signing in…');
    signInThroughInbox(apiUrl, email)
      .then(onSignIn)
      .then(
        () => setStatus('Sign in as'),
        (error: unknown) => setStatus(String(error)),
      );
  }

  return (
    <SafeAreaView edges={['top']} style={styles.bar}>
      <ScrollView horizontal contentContainerStyle={styles.content}>
        <Text style={styles.status}>{status}</Text>
        {accounts.map((account) => (
          <Pressable key={account.email} role="button" onPress={() => signInAs(account)} style={styles.button}>
            <Text style={styles.label}>{account.label}</Text>
          </Pressable>
        ))}
      </ScrollView>
    </SafeAreaView>
  );
}
