import { Button, Paper, Stack, TextInput, Title } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { useState, type SubmitEvent } from 'react';
import { call, refusalOf } from '../api/client';
import { storeSession } from '../api/session';
import { useWords } from '../i18n/useWords';
import { LanguageChoice } from '../parts/LanguageChoice';
import { Failure, Notice } from '../parts/Notice';

export function SignInPage({ endedFor }: { endedFor: string | undefined }) {
  const { t, locale } = useWords();
  const [email, setEmail] = useState(endedFor ?? '');
  const [code, setCode] = useState('');
  const body = { email, locale, console: true };
  const start = useMutation({
    mutationFn: () =>
      call('POST /auth/start', { body }).catch((error: unknown) => {
        // The code that was mailed a moment ago still works.
        if (!refusalOf(error)?.codeIsLive) throw error;
      }),
  });
  const verify = useMutation({
    mutationFn: () => call('POST /auth/verify', { body: { ...body, code } }),
    onSuccess: reply => 'expiresAt' in reply && storeSession(reply),
  });
  const step = start.isSuccess ? verify : start;

  function submit(event: SubmitEvent) {
    event.preventDefault();
    if (!step.isPending) step.mutate();
  }

  function startAgain() {
    start.reset();
    verify.reset();
    setCode('');
  }

  return (
    <Stack component="main" maw={420} mx="auto" mt="14vh" p="md">
      <title>{t('signIn.title')}</title>
      <Paper component="form" p="xl" radius="lg" onSubmit={submit}>
        <Stack>
          <Title order={1}>{t('signIn.title')}</Title>
          {endedFor && <Notice tone="waiting">{t('error.unauthorized')}</Notice>}
          {start.isSuccess ? (
            <TextInput
              key="code"
              label={t('signIn.code')}
              description={t('signIn.sentTo', { email })}
              value={code}
              onChange={event => setCode(event.target.value)}
              autoComplete="one-time-code"
              inputMode="numeric"
              size="md"
              required
              autoFocus
            />
          ) : (
            <TextInput
              key="email"
              label={t('field.email')}
              description={t('signIn.hint')}
              value={email}
              onChange={event => setEmail(event.target.value)}
              type="email"
              autoComplete="email"
              size="md"
              required
              autoFocus
            />
          )}
          <Failure error={step.error} />
          <Button type="submit" size="md" loading={step.isPending}>
            {t(start.isSuccess ? 'signIn.enter' : 'signIn.send')}
          </Button>
          {start.isSuccess && (
            <Button variant="default" onClick={startAgain}>
              {t('signIn.again')}
            </Button>
          )}
        </Stack>
      </Paper>
      <LanguageChoice />
    </Stack>
  );
}
