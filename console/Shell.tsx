import { Anchor, AppShell, Burger, Button, Group, NavLink, Stack, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Link, Navigate, Route, Routes, useLocation } from 'react-router';
import { call } from './api/client';
import { amendSession, storeSession, type Session } from './api/session';
import { useWords } from './i18n/useWords';
import { PAGES } from './pages';
import { LanguageChoice } from './parts/LanguageChoice';
import { Failure } from './parts/Notice';

export function Shell({ session: { user, accessToken } }: { session: Session }) {
  const { t } = useWords();
  const [isOpen, menu] = useDisclosure();
  const { pathname } = useLocation();
  const pages = PAGES.filter(({ roles }) => roles.includes(user.role));
  const signOut = useMutation({
    mutationFn: () => call('POST /admin/sign-out', {}),
    onSuccess: () => storeSession(null),
  });
  // It is read again on each return to the tab, so the menu follows a change of role.
  useQuery({
    queryKey: ['me', accessToken],
    async queryFn() {
      amendSession(accessToken, { user: await call('GET /admin/me', {}) });
      return true;
    },
  });

  return (
    <AppShell
      header={{ height: 56 }}
      navbar={{ width: 220, breakpoint: 'md', collapsed: { mobile: !isOpen } }}
      padding="lg"
    >
      <AppShell.Header>
        <Group h="100%" px="md" wrap="nowrap">
          <Anchor href="#main" className="skip">
            {t('shell.skip')}
          </Anchor>
          <Burger
            opened={isOpen}
            onClick={menu.toggle}
            hiddenFrom="md"
            size="sm"
            aria-label={t('shell.menu')}
            aria-expanded={isOpen}
          />
          <Text fw={700} flex={1} truncate>
            {user.company?.name ?? t('shell.name')}
          </Text>
          <LanguageChoice />
          <Button variant="default" loading={signOut.isPending} onClick={() => signOut.mutate()}>
            {t('shell.signOut')}
          </Button>
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="xs" display={{ base: isOpen ? 'flex' : 'none', md: 'flex' }}>
        <AppShell.Section grow style={{ overflowY: 'auto' }}>
          {pages.map(
            ({ path, name }) =>
              name && (
                <NavLink
                  key={path}
                  component={Link}
                  to={path}
                  label={t(name)}
                  variant="filled"
                  bdrs="md"
                  py={{ base: 8, md: 5 }}
                  onClick={menu.close}
                  aria-current={pathname.startsWith(path) ? 'page' : undefined}
                />
              ),
          )}
        </AppShell.Section>
        <Stack gap={0} p="sm">
          <Text size="sm" fw={600} truncate>
            {user.name}
          </Text>
          <Text size="sm" c="dimmed">
            {t(`role.${user.role}`)}
          </Text>
        </Stack>
      </AppShell.Navbar>
      <AppShell.Main id="main" tabIndex={-1} style={{ outline: 0 }}>
        <Stack>
          <Failure error={signOut.error} />
          <Routes>
            {pages.map(({ path, Page }) => (
              <Route key={path} path={path} element={<Page key={path} />} />
            ))}
            <Route path="*" element={<Navigate to={pages[0]?.path ?? ''} replace />} />
          </Routes>
        </Stack>
      </AppShell.Main>
    </AppShell>
  );
}
