import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { z } from 'zod';

import { AccountControls } from '@/components/moderation/account-controls';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { ScrollContent } from '@/components/ui/scroll-content';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { TextField } from '@/components/ui/text-field';
import { useSchemaForm } from '@/hooks/common/use-schema-form';
import { useAccountLookup } from '@/hooks/moderation/use-account-lookup';

const formSchema = z.object({ email: z.string().trim().check(z.email()) });

function LookupResult({ email }: { email: string }) {
  const { t } = useTranslation();
  const query = useAccountLookup(email);
  return (
    <QueryContent query={query} skeleton={<CardsSkeleton cardCount={1} lineCount={2} />}>
      {({ account }) =>
        account ? (
          <AccountControls account={account} />
        ) : (
          <EmptyState
            illustration="search"
            title={t('moderation.account.notFoundTitle')}
            message={t('moderation.account.notFoundMessage', { email })}
          />
        )
      }
    </QueryContent>
  );
}

export function AccountLookupScreen() {
  const { t } = useTranslation();
  const form = useSchemaForm(formSchema, { email: '' });
  const [submittedEmail, setSubmittedEmail] = useState<string>();

  const submitForm = form.createSubmitHandler(({ email }) => {
    Keyboard.dismiss();
    setSubmittedEmail(email);
  });

  return (
    <Screen
      title={t('moderation.account.title')}
      offlineDetail={t('moderation.needsConnection')}
      footer={<Button icon="search" label={t('moderation.account.lookUp')} onPress={submitForm} />}
    >
      <ScrollContent isForm>
        <TextField
          control={form.control}
          name="email"
          label={t('moderation.account.email')}
          hint={t('moderation.account.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          onSubmitEditing={submitForm}
        />
        {submittedEmail ? <LookupResult email={submittedEmail} /> : null}
      </ScrollContent>
    </Screen>
  );
}
